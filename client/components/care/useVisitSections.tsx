import type { CareEvent } from '@licol/domain/care/careEvent';
import { groupVisits, type Visit } from '@licol/domain/care/visit';
import { toInstant } from '@licol/domain/common/time';
import { partition } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { section } from './SectionedList';
import { VisitRow } from './VisitRow';

/** List entries for what is still booked, soonest first, and for what is over, latest first. */
export function useVisitSections(events: readonly CareEvent[], { ofHorse = false } = {}) {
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
  return {
    ahead: [...entries(t('sections.unconfirmed'), unconfirmed), ...entries(t('sections.upcoming'), upcoming)],
    past: entries(t('sections.past'), past.reverse()),
  };
}
