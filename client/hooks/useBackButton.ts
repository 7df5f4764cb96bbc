import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isTaken`, Android's Back button does this and leaves the screen where it is. */
export function useBackButton(isTaken: boolean, onPress?: () => void) {
  const press = useEffectEvent(() => {
    onPress?.();
    return true;
  });
  useEffect(() => {
    if (!isTaken || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => press());
    return () => back.remove();
  }, [isTaken]);
}
