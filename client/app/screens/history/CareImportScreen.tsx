import { inLanguage } from '@licol/domain/common/language';
import { groupBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { careLook } from '../../../components/history/EntryCard';
import { ImportGuide } from '../../../components/history/ImportGuide';
import { ImportSummary } from '../../../components/history/ImportSummary';
import { RecordCard } from '../../../components/history/RecordCard';
import { Badge, Button, Card, List, Notice, Screen, Text } from '../../../components/kit';
import { useCareImport } from '../../../hooks/history/useCareImport';
import { useWording } from '../../../hooks/history/useWording';
import { dotted } from '../../../utils/dotted';

const LINES_NAMED = 12;

function FaultCard({ message, lines }: { message: string; lines: number[] }) {
  const { t, format } = useWording();
  const named = lines.slice(0, LINES_NAMED).join(', ') + (lines.length > LINES_NAMED ? '…' : '');
  return (
    <Card className="gap-2">
      <Badge
        tone="danger"
        icon="alert-circle"
        label={t('import.lines', { count: lines.length, lines: named })}
      />
      <Text>{inLanguage(message, format.language)}</Text>
    </Card>
  );
}

export function CareImportScreen() {
  const wording = useWording();
  const { t, format } = wording;
  const { file, plan, choose, save, setDateOrder } = useCareImport();
  const count = plan?.events.length ?? 0;

  const rows = useMemo(() => {
    const faults = Object.entries(groupBy(plan?.faults ?? [], ({ message }) => message));
    return [
      ...faults.map(([message, alike]) => ({ key: message, lines: alike.map(({ line }) => line) })),
      ...(plan?.events ?? []).map((event, index) => ({ key: String(index), event })),
    ];
  }, [plan]);

  const footer = (
    <>
      <Notice message={choose.error ?? save.error} />
      {count > 0 ? (
        <Button label={t('import.save', { count })} busy={save.busy} onPress={save.run} />
      ) : (
        <Button
          icon="folder-open-outline"
          label={t('import.choose')}
          busy={choose.busy}
          onPress={choose.run}
        />
      )}
    </>
  );
  return (
    <Screen title={t('import.title')} scroll={!plan} footer={footer}>
      {file && plan ? (
        <List
          items={rows}
          keyOf={({ key }) => key}
          getItemType={(row) => ('event' in row ? 'event' : 'fault')}
          header={
            <ImportSummary {...file} plan={plan} onDateOrder={setDateOrder} onChooseAgain={choose.run} />
          }
          renderItem={(row) =>
            'event' in row ? (
              <RecordCard
                {...careLook(
                  row.event,
                  wording,
                  dotted(format.date(row.event.scheduledAt), wording.horse(row.event)),
                )}
              />
            ) : (
              <FaultCard message={row.key} lines={row.lines} />
            )
          }
        />
      ) : (
        <ImportGuide />
      )}
    </Screen>
  );
}
