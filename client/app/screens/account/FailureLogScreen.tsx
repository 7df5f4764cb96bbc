import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Card, EmptyState, Screen, Text } from '../../../components/kit';
import { useFailureLog } from '../../../hooks/account/useFailureLog';
import { useFormat } from '../../../hooks/useFormat';

export function FailureLogScreen() {
  const { t } = useTranslation('account');
  const { failures, share, clear } = useFailureLog();
  const format = useFormat();

  if (failures.length === 0)
    return (
      <Screen title={t('rows.FailureLog')}>
        <EmptyState icon="checkmark-done" title={t('failures.emptyTitle')} body={t('failures.emptyBody')} />
      </Screen>
    );
  return (
    <Screen
      title={t('rows.FailureLog')}
      footer={<Button icon="share-outline" label={t('failures.share')} onPress={share} />}
    >
      <Text color="subtle">{t('failures.intro')}</Text>
      {failures.map(({ where, what, lastAt, times }) => (
        <Card key={where + what} className="flex-row gap-3">
          <View className="flex-1 gap-1">
            <Text variant="label">{`${format.date(lastAt)}, ${format.time(lastAt)}`}</Text>
            <Text variant="strong">{where}</Text>
            <Text variant="caption">{what}</Text>
          </View>
          {times > 1 && <Badge label={`× ${times}`} />}
        </Card>
      ))}
      <Button small variant="link" label={t('failures.clear')} onPress={clear} />
    </Screen>
  );
}
