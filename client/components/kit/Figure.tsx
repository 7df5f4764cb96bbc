import { View } from 'react-native';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  large?: boolean;
  onDark?: boolean;
  className?: string;
}

export function Figure({ label, value, large, onDark, className = '' }: Props) {
  return (
    <View accessible className={`gap-0.5 ${className}`}>
      <Text variant="label" color={onDark ? 'faint' : 'subtle'}>
        {label}
      </Text>
      <Text variant={large ? 'figure' : 'value'} color={onDark ? 'white' : 'ink'}>
        {value}
      </Text>
    </View>
  );
}
