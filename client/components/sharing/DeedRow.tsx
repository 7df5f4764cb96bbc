import { routineName } from '@licol/domain/care/names';
import type { Routine } from '@licol/domain/care/routine';
import { entriesOf } from '@licol/domain/history/timeline';
import type { AnyRecord, CollectionName, Fields, RecordOf } from '@licol/domain/records/collections';
import type { News } from '@licol/domain/sharing/activity';
import { useTranslation } from 'react-i18next';
import { useCareWords } from '../../hooks/care/useCareWords';
import { useOpenEntry } from '../../hooks/history/useOpenEntry';
import { useWording } from '../../hooks/history/useWording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';
import { changeWords } from '../../utils/changeWords';
import { dotted } from '../../utils/dotted';
import { CareRow } from '../care/CareRow';
import { entryLook } from '../history/EntryCard';
import type { IconName } from '../kit';
import { SignedBy } from './SignedBy';

const PLAN_ICONS: Partial<Record<CollectionName, IconName>> = {
  doses: 'pill',
  treatmentSteps: 'pill',
  treatments: 'pill',
  rations: 'barley',
};

/** So that care which is still to come has words too. */
const LAST_DAY = '2100-12-31';

/** What any record of a horse is, in a few words, and the way to its screen. */
export function useRecordLook(collection: CollectionName, record: Fields & { horseId: string }) {
  const wording = useWording();
  const { t, i18n } = useTranslation('sharing');
  const { records } = useStores();
  const { navigate } = useAppNavigation();
  const openEntry = useOpenEntry();
  const { format } = wording;
  const [entry] =
    collection in PLAN_ICONS ? [] : entriesOf({ [collection]: [record] }, LAST_DAY, format.zone, true);
  if (entry) {
    const { icon, title, figure, notes } = entryLook({ entry, wording }, 'short');
    return { icon, title: dotted(title, figure), detail: notes, open: () => openEntry(entry) };
  }
  const {
    id,
    horseId,
    treatmentId = id,
    state,
    day,
    time,
    product,
    dose,
  } = record as Record<string, string | undefined>;
  const treatment = records.get('treatments', treatmentId);
  const isTick = state === 'given' || state === 'skipped';
  return {
    icon: PLAN_ICONS[collection] ?? 'document-text-outline',
    title: dotted(
      isTick ? t(`activity.${state}`) : changeWords(i18n, format, records.get).subjectOf(collection),
      collection === 'routines'
        ? routineName(record as Routine, format.language)
        : (product ?? treatment?.product),
    ),
    detail: dotted(day && format.day(day, 'short'), time, dose),
    open: () =>
      treatment
        ? navigate('Treatment', { treatmentId: treatment.id })
        : navigate('Rations', { horseId: horseId! }),
  };
}

export function DeedRow({ deed: { collection, record, horseIds } }: { deed: News }) {
  const { t } = useTranslation('care');
  const words = useCareWords();
  const { detail, open, ...look } = useRecordLook(collection, record);
  const event = collection === 'careEvents' ? (record as AnyRecord as RecordOf<'careEvents'>) : undefined;
  // One horse's cost and notes would read as the whole visit's.
  const ofVisit = event && horseIds.length > 1;
  return (
    <CareRow
      {...look}
      {...(ofVisit && { title: words.name(event) })}
      detail={dotted(words.horses(horseIds), !ofVisit && detail)}
      status={event && dotted(t(`statuses.${event.status}`), words.moment(event))}
      note={<SignedBy records={[record]} day={useToday()} />}
      onPress={open}
    />
  );
}
