import type { CareEvent } from '@licol/domain/care/careEvent';
import { groupVisits, type Visit } from '@licol/domain/care/visit';
import { toInstant } from '@licol/domain/common/time';
import { partition } from 'es-toolkit/array';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { block, section, SectionedList } from './SectionedList';
import { VisitRow } from './VisitRow';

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
  const now = toInstant(useNow());
  const visits = useMemo(() => groupVisits(events), [events]);
  const [planned, past] = partition(visits, ({ lead }) => lead.status === 'planned');
  const [unconfirmed, upcoming] = partition(planned, ({ lead }) => lead.scheduledAt < now);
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
        ...(children ? [block('between', children)] : []),
        ...entries(t('sections.past'), past.reverse()),
      ]}
    />
  );
}
