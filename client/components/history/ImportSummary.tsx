import type { CareSheet, ImportPlan } from '@licol/domain/history/careImport';
import { DATE_ORDERS, type DateOrder } from '@licol/domain/history/typedDate';
import { View } from 'react-native';
import { useWording } from '../../hooks/history/useWording';
import { Card, ChoiceChips, Figure, IconButton, Notice, Text } from '../kit';

interface Props {
  name: string;
  sheet: CareSheet;
  plan: ImportPlan;
  onDateOrder(order: DateOrder): void;
  onChooseAgain(): void;
}

export function ImportSummary({ name, sheet, plan, onDateOrder, onChooseAgain }: Props) {
  const { t, format } = useWording();
  const { events, skipped, faults, doubt } = plan;
  const ignored = sheet.ignoredHeadings;
  return (
    <>
      <View className="gap-3 rounded-3xl bg-ink p-4">
        <View className="flex-row items-center gap-3">
          <Text variant="value" color="brand" numberOfLines={2} className="flex-1">
            {name}
          </Text>
          <IconButton
            variant="onDark"
            icon="folder-open-outline"
            label={t('import.chooseAgain')}
            onPress={onChooseAgain}
          />
        </View>
        <View className="flex-row flex-wrap justify-between gap-3">
          <Figure large onDark label={t('import.new')} value={format.number(events.length)} />
          <Figure large onDark label={t('import.known')} value={format.number(skipped)} />
          <Figure large onDark label={t('import.faulty')} value={format.number(faults.length)} />
        </View>
      </View>
      {doubt && (
        <Card className="gap-2">
          <Text variant="strong">{t('import.whichDate', doubt)}</Text>
          <ChoiceChips
            label={t('import.whichDate', doubt)}
            options={DATE_ORDERS.map((value) => ({ value, label: format.day(doubt.date[value]!) }))}
            value={doubt.order}
            onChange={onDateOrder}
          />
          <Text variant="caption">{t('import.sameOrder')}</Text>
        </Card>
      )}
      <Notice
        tone="neutral"
        message={
          ignored.length > 0 && t('import.ignored', { count: ignored.length, names: ignored.join(', ') })
        }
      />
      <Notice tone="warning" message={faults.length > 0 && t('import.faultsAdvice')} />
      <Notice
        tone="info"
        message={events.length + faults.length === 0 && t(skipped > 0 ? 'import.allKnown' : 'import.noRows')}
      />
    </>
  );
}
