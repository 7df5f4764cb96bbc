import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '../../utils/errors';
import { Button, Text } from '../kit';
import type { ButtonProps } from '../kit/Button';

interface Props {
  title: string;
  body: string;
  /** The first is the main one. */
  actions?: (ButtonProps | false)[];
}

/** An empty state short enough for a half-open sheet. */
export function SheetMessage({ title, body, actions = [] }: Props) {
  return (
    <View className="gap-1 rounded-3xl bg-page p-4">
      <Text variant="value" role="heading">
        {title}
      </Text>
      <Text variant="caption">{body}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {compact(actions).map((action, index) => (
          <Button
            key={action.label}
            {...action}
            small
            variant={index === 0 ? 'main' : 'quiet'}
            className="mt-2 max-w-full grow"
          />
        ))}
      </View>
    </View>
  );
}

export function SheetError({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
  const { t, i18n } = useTranslation();
  return (
    <SheetMessage
      title={t('errors.title')}
      body={describeError(error, i18n)}
      actions={[{ label: t('retry'), onPress: onRetry }]}
    />
  );
}
