import { scheduleAt, timeOfEvent, type CareEvent } from '@licol/domain/care/careEvent';
import { nextVisit } from '@licol/domain/care/nextVisit';
import { useTranslation } from 'react-i18next';
import { useHorseCare } from '../../hooks/care/useHorseCare';
import { useHorses } from '../../hooks/care/useHorses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { OfferCard } from './OfferCard';

export function NextVisitOffer({ event, events }: { event: CareEvent; events: readonly CareEvent[] }) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const format = useFormat();
  const { horses } = useHorses('log');
  const care = useHorseCare(event.horseId);
  const visit = useRecord('visits', event.visitId);
  const next = nextVisit(event, care.events, care.dues, format.zone);
  const horseIds = horses.map(({ id }) => id).filter((id) => events.some(({ horseId }) => horseId === id));
  if (!next || horseIds.length === 0) return null;

  const booked = visit ? scheduleAt(visit.day, visit.time, visit.zone) : event;
  const draft = {
    ...next,
    horseIds,
    time: timeOfEvent(booked, format.zone) ?? undefined,
    allDay: booked.allDay,
    practitionerId: event.practitionerId ?? undefined,
  };
  return (
    <OfferCard
      icon="calendar"
      title={t('event.nextTitle')}
      body={t('event.nextBody', { day: format.day(next.day, 'full') })}
      action={{ label: t('event.bookNext'), onPress: () => navigation.navigate('CareEventForm', draft) }}
    />
  );
}
