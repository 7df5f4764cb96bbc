import { id } from '@licol/domain/common/fields';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, EmptyState, List, Notice, Screen, Text } from '../../../components/kit';
import { useFeedback } from '../../../hooks/useFeedback';
import { useRefusedJobs } from '../../../hooks/useOutbox';

function enteredText(payload: unknown): string {
  const { fields = payload } = payload as { fields?: unknown };
  return Object.values(fields as object)
    .filter((value) => ['string', 'number'].includes(typeof value) && !id.safeParse(value).success)
    .join('\n');
}

export function RefusedChangesScreen() {
  const { t } = useTranslation();
  const { jobs, retry, discard } = useRefusedJobs();
  const { failed } = useFeedback();
  return (
    <Screen title={t('unsent.title')} scroll={false}>
      <List
        items={jobs}
        keyOf={(job) => job.id}
        empty={
          <EmptyState icon="checkmark-done" title={t('unsent.emptyTitle')} body={t('unsent.emptyBody')} />
        }
        renderItem={(job) => (
          <Card className="gap-3">
            <Notice message={job.refusal} />
            <Text variant="label">{t('unsent.typed')}</Text>
            <Text selectable>{enteredText(job.payload)}</Text>
            <View className="flex-row gap-2">
              <Button
                small
                variant="destructive"
                label={t('unsent.discard')}
                onPress={() => discard(job.id).catch(failed)}
                className="flex-1"
              />
              <Button
                small
                label={t('retry')}
                onPress={() => retry(job.id).catch(failed)}
                className="flex-1"
              />
            </View>
          </Card>
        )}
      />
    </Screen>
  );
}
