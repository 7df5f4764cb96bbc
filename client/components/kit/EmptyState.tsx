import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shadows } from '../../constants/tokens';
import { describeError } from '../../utils/errors';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, body, action }: Props) {
  return (
    <View className="items-center gap-3 px-2 py-8">
      <View
        style={shadows.card}
        className="mb-1 h-24 w-24 items-center justify-center rounded-full border border-hairline bg-white"
      >
        <Icon name={icon} size={44} color="faint" />
      </View>
      <Text variant="title" role="heading" className="text-center">
        {title}
      </Text>
      <Text color="subtle" className="text-center">
        {body}
      </Text>
      {action && <Button {...action} className="mt-2" />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
  const { t, i18n } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('errors.title')}
      body={describeError(error, i18n)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
