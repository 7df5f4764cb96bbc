import { inLanguage } from '@licol/domain/common/language';
import type { Imported } from '@licol/domain/history/import/drafts';
import type { ImportPlan } from '@licol/domain/history/import/plan';
import type { Question } from '@licol/domain/history/import/questions';
import type { Fault } from '@licol/domain/history/import/readRows';
import { entriesOf } from '@licol/domain/history/timeline';
import { groupBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { entryLook } from '../../../components/history/EntryCard';
import { ImportGuide } from '../../../components/history/ImportGuide';
import { ImportQuestion } from '../../../components/history/ImportQuestion';
import { ImportSummary } from '../../../components/history/ImportSummary';
import { RecordCard } from '../../../components/history/RecordCard';
import { Badge, Button, Card, List, Notice, Screen, Section, Text } from '../../../components/kit';
import { ProgressBar } from '../../../components/kit/ProgressBar';
import { useCareImport } from '../../../hooks/history/useCareImport';
import { useShownCount } from '../../../hooks/history/useShownCount';
import { useWording } from '../../../hooks/history/useWording';
import { dotted } from '../../../utils/dotted';

const LINES_NAMED = 12;
/** So that an expense to come is shown too. */
const LAST_DAY = '2100-12-31';

interface Previewed {
  id: string;
  collection: Imported;
  fields: object;
  isDayAssumed?: boolean;
}

type SectionName = 'questions' | 'faults' | 'completed' | 'added';
type Row = SectionName | Question | Fault[] | Previewed;

function rowsOf({ questions, faults, completed, added }: ImportPlan): Row[] {
  const sections: [SectionName, Row[]][] = [
    ['questions', questions],
    [
      'faults',
      Object.values(
        groupBy(
          faults.filter(({ isAsked }) => !isAsked),
          ({ message }) => message,
        ),
      ),
    ],
    [
      'completed',
      completed.map(({ id, event, changes }) => ({
        id,
        collection: 'careEvents',
        fields: { ...event, ...changes },
      })),
    ],
    ['added', added],
  ];
  return sections.flatMap(([name, rows]) => (rows.length > 0 ? [name, ...rows] : []));
}

function keyOf(row: Row) {
  if (typeof row === 'string') return row;
  if (Array.isArray(row)) return row[0]!.message;
  return 'about' in row ? row.key : row.id;
}

function FaultCard({ faults }: { faults: Fault[] }) {
  const { t, format } = useWording();
  const lines =
    faults
      .slice(0, LINES_NAMED)
      .map(({ line }) => line)
      .join(', ') + (faults.length > LINES_NAMED ? '…' : '');
  return (
    <Card className="gap-2">
      <Badge tone="danger" icon="alert-circle" label={t('import.lines', { count: faults.length, lines })} />
      <Text>{inLanguage(faults[0]!.message, format.language)}</Text>
    </Card>
  );
}

function PreviewCard({ row, newHorses }: { row: Previewed; newHorses: ImportPlan['newHorses'] }) {
  const wording = useWording();
  const [entry] = entriesOf({ [row.collection]: [row.fields] }, LAST_DAY, wording.format.zone, true);
  const newName = newHorses.find(({ id }) => id === entry!.record.horseId)?.name;
  const look = entryLook(
    { entry: entry!, wording: newName ? { ...wording, horseOrYard: () => newName } : wording },
    'medium',
  );
  // The owner's words are the title, so the caption says what they were taken for.
  const kind =
    entry!.kind === 'expense' ? wording.category(entry!.record.category) : wording.kind(entry!.kind);
  const caption = dotted(kind !== look.title && kind, look.caption);
  return (
    <RecordCard
      {...look}
      caption={caption}
      warning={row.isDayAssumed ? wording.t('import.dayAssumed') : look.warning}
    />
  );
}

export function CareImportScreen() {
  const { t } = useWording();
  const { preview, answers, answer, progress, busy, error, choose, save, undo } = useCareImport();
  const rows = useMemo(() => (preview ? rowsOf(preview.plan) : []), [preview]);
  const { shown, showMore } = useShownCount(rows.length);
  const items = useMemo(() => rows.slice(0, shown), [rows, shown]);
  const count = preview ? preview.plan.added.length + preview.plan.completed.length : 0;

  function renderRow(row: Row) {
    if (typeof row === 'string') return <Section title={t(`import.sections.${row}`)} />;
    if (Array.isArray(row)) return <FaultCard faults={row} />;
    if (!('about' in row)) return <PreviewCard row={row} newHorses={preview!.plan.newHorses} />;
    const { key } = row;
    return (
      <ImportQuestion
        key={key}
        question={row}
        answer={answers.get(key) ?? row.answer}
        onAnswer={(value) => answer(key, value)}
      />
    );
  }

  const footer = (
    <>
      <Notice message={error} />
      {progress && (
        <>
          <Text variant="label">{progress.label}</Text>
          <ProgressBar {...progress} />
        </>
      )}
      {count > 0 ? (
        <Button label={t('import.save', { count })} busy={busy} onPress={save} />
      ) : (
        <Button
          variant={preview ? 'quiet' : 'main'}
          icon="folder-open-outline"
          label={t('import.choose')}
          busy={busy}
          onPress={choose}
        />
      )}
    </>
  );
  return (
    <Screen title={t('import.title')} scroll={!preview} footer={footer}>
      {preview ? (
        <List
          items={items}
          keyOf={keyOf}
          getItemType={(row) => (typeof row === 'object' && 'about' in row ? 'question' : typeof row)}
          onEndReached={showMore}
          header={<ImportSummary name={preview.file.name} plan={preview.plan} onChooseAgain={choose} />}
          renderItem={renderRow}
        />
      ) : (
        <ImportGuide onUndo={undo} />
      )}
    </Screen>
  );
}
