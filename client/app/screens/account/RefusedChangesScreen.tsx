import { id, instant } from '@licol/domain/common/fields';
import { inLanguage } from '@licol/domain/common/language';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, EmptyState, List, Notice, Screen, Text } from '../../../components/kit';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormat } from '../../../hooks/useFormat';
import { useRefusedJobs } from '../../../hooks/useOutbox';
import type { Format } from '../../../utils/format';

/** Fields that hold one of the app's own codes, which would mean nothing to the rider. */
const CODED_FIELD =
  /^(type|kind|status|state|sex|trade|unit|route|format|ruleSet|archiveReason|visibility|photoUrl)$/;

function enteredText(payload: unknown, format: Format): string {
  const { fields = payload } = payload as { fields?: unknown };
  return Object.entries(fields as object)
    .filter(([field, value]) => ['string', 'number'].includes(typeof value) && !CODED_FIELD.test(field))
    .map(([, value]) => String(value))
    .filter((value) => !id.safeParse(value).success)
    .map((value) =>
      instant.safeParse(value).success ? `${format.date(value)}, ${format.time(value)}` : value,
    )
    .join('\n');
}

export function RefusedChangesScreen() {
  const { t } = useTranslation();
  const { jobs, retry, discard } = useRefusedJobs();
  const format = useFormat();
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
            <Notice message={inLanguage(job.refusal!, format.language)} />
            <Text variant="label">{t('unsent.typed')}</Text>
            <Text selectable>{enteredText(job.payload, format) || '—'}</Text>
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
