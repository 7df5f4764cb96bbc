import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootParams } from '../app/navigation/params';

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<RootParams>>();
