import { View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

const ICONS = {
  danger: 'alert-circle',
  warning: 'warning',
  success: 'checkmark-circle',
  info: 'information-circle',
  neutral: 'information-circle',
} satisfies Record<string, IconName>;

interface Props {
  /** With no message, nothing is shown. */
  message: string | null | undefined | false;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function Notice({ message, tone = 'danger', icon = ICONS[tone], action }: Props) {
  const isLargeText = useLargeText();
  if (!message) return null;
  const { fill, text } = TONES[tone];
  return (
    <View className={`flex-row flex-wrap items-center justify-end rounded-2xl pl-4 ${fill}`}>
      <View
        className={`shrink grow flex-row items-center gap-3 py-3 pr-3 ${isLargeText ? 'basis-full' : 'basis-44'}`}
      >
        <Icon name={icon} color={text} />
        <Text
          variant="caption"
          color={text}
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          className="flex-1"
        >
          {message}
        </Text>
      </View>
      {action && <Button {...action} small variant="link" />}
    </View>
  );
}
