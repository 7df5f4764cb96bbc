import { dayOfEvent, WORMING_EGGS_PER_GRAM, type CareEvent } from '@licol/domain/care/careEvent';
import { useTranslation } from 'react-i18next';
import { useHorses } from '../../hooks/care/useHorses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useRecord, useRecords, useRecordsWhere } from '../../hooks/useRecords';
import { Allowed } from '../sharing/Allowed';
import { NextVisitOffer } from './NextVisitOffer';
import { OfferCard } from './OfferCard';

function FoalOffer({ foaling }: { foaling: CareEvent }) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const birthDate = dayOfEvent(foaling, useFormat().zone);
  const dam = useRecord('horses', foaling.horseId);
  if (useRecords('horses').some((horse) => horse.birthDate === birthDate) || !dam) return null;
  const draft = { birthDate, breed: dam.breed, notes: t('mare.outOf', { name: dam.name }) };
  return (
    <OfferCard
      icon="horse-variant"
      title={t('mare.foalTitle', { name: dam.name })}
      body={t('mare.foalBody')}
      action={{ label: t('mare.addFoal'), onPress: () => navigation.navigate('HorseForm', { draft }) }}
    />
  );
}

/** The step that follows some done care: the foal, a wormer after a high count, or the next visit. */
export function EventOffers({ event, events }: { event: CareEvent; events: readonly CareEvent[] }) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const { zone } = useFormat();
  const { horseId, subtype, eggsPerGram } = event;
  const isKept = useHorses('log').horses.some(({ id }) => id === horseId);
  const isWormedSince = useRecordsWhere('careEvents', 'horseId', horseId).some(
    (each) =>
      each.type === 'deworming' &&
      each.status !== 'cancelled' &&
      dayOfEvent(each, zone) >= dayOfEvent(event, zone),
  );

  if (subtype === 'foaling')
    return (
      <Allowed to="manage" horseId={horseId}>
        <FoalOffer foaling={event} />
      </Allowed>
    );
  if ((eggsPerGram ?? 0) < WORMING_EGGS_PER_GRAM || isWormedSince || !isKept)
    return <NextVisitOffer event={event} events={events} />;
  return (
    <OfferCard
      icon="bug-outline"
      title={t('eggs.highTitle')}
      body={t('eggs.highBody', { eggs: WORMING_EGGS_PER_GRAM })}
      action={{
        label: t('eggs.planWorming'),
        onPress: () =>
          navigation.navigate('CareEventForm', { type: 'deworming', horseIds: [horseId], allDay: true }),
      }}
    />
  );
}
