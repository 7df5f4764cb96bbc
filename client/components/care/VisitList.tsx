import { hasPassed, type CareEvent } from '@licol/domain/care/careEvent';
import { shownCare } from '@licol/domain/care/log';
import { groupVisits, type Visit } from '@licol/domain/care/visit';
import { difference, partition } from 'es-toolkit/array';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { Button } from '../kit';
import { block, section, SectionedList } from './SectionedList';
import { VisitRow } from './VisitRow';

/** A mare in foal has a year of appointments, which would push her routines out of reach. */
const UPCOMING_SHOWN = 3;

interface Props {
  events: readonly CareEvent[];
  ofHorse?: boolean;
  header: ReactNode;
  /** Shown between the two parts. */
  children?: ReactNode;
}

/** What is still booked, soonest first, then what is over, latest first. */
export function VisitList({ events, ofHorse, header, children }: Props) {
  const { t } = useTranslation('care');
  const now = useNow();
  const { zone } = useFormat();
  const horses = useRecords('horses');
  const [showsAll, setShowsAll] = useState(!ofHorse);
  const { visits, suspended } = useMemo(() => {
    const shown = shownCare(events, horses);
    const isArchived = ofHorse && shown.length < events.length;
    return {
      visits: groupVisits(shown),
      suspended: isArchived ? groupVisits(difference(events, shown)) : [],
    };
  }, [events, horses, ofHorse]);
  const [planned, past] = partition(visits, ({ lead }) => lead.status === 'planned');
  const [unconfirmed, upcoming] = partition(planned, ({ lead }) => hasPassed(lead, now, zone));
  const later = showsAll || upcoming.length <= UPCOMING_SHOWN + 1 ? [] : upcoming.splice(UPCOMING_SHOWN);
  const more = (
    <Button
      small
      variant="quiet"
      icon="chevron-down"
      label={t('home.more', { count: later.length })}
      onPress={() => setShowsAll(true)}
    />
  );
  const entries = (title: string, list: Visit[]) =>
    section(
      title,
      list,
      ({ lead }) => lead.id,
      (visit) => <VisitRow visit={visit} ofHorse={ofHorse} />,
    );
  return (
    <SectionedList
      header={header}
      entries={[
        ...entries(t('sections.unconfirmed'), unconfirmed),
        ...entries(t('sections.upcoming'), upcoming),
        ...(later.length > 0 ? [block('more', more)] : []),
        ...entries(t('sections.suspended'), suspended),
        ...(children ? [block('between', children)] : []),
        ...entries(t('sections.past'), past.reverse()),
      ]}
    />
  );
}
