import { dayOfEvent, leadsOf } from '@licol/domain/care/careEvent';
import { bookedCare } from '@licol/domain/care/log';
import { partition } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Rows } from '../../../components/care/CareRow';
import { EventHeadline, EventHorseRow } from '../../../components/care/EventHeadline';
import { EventOffers } from '../../../components/care/EventOffers';
import { FactsCard } from '../../../components/care/FactsCard';
import { PractitionerRow } from '../../../components/care/PractitionerRow';
import { DoseWindowWarning } from '../../../components/health/DoseWindowWarning';
import { NotificationsOffNotice } from '../../../components/health/NotificationsOffNotice';
import { ShowCheck } from '../../../components/health/ShowCheck';
import { EpisodeRow } from '../../../components/history/EpisodeRow';
import { EventPapers } from '../../../components/history/EventPapers';
import { Button, Card, GoneScreen, IconButton, Screen, Section } from '../../../components/kit';
import { useCareActions } from '../../../hooks/care/useCareActions';
import { useCareWords } from '../../../hooks/care/useCareWords';
import { useSharedCost, useVisitEvents } from '../../../hooks/care/useVisitEvents';
import { useLeadLabel } from '../../../hooks/health/useReminders';
import { useAccessTo } from '../../../hooks/useAccess';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { useRecord } from '../../../hooks/useRecords';

export function CareEventScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation(['care', 'common']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const words = useCareWords();
  const leadLabel = useLeadLabel();
  const { setStatus, remove } = useCareActions();
  const event = useRecord('careEvents', eventId);
  const practitioner = useRecord('practitioners', event?.practitionerId);
  const horse = useRecord('horses', event?.horseId);
  const isPlanned = event?.status === 'planned';
  // A visit is handled as one until it is done. Then each horse has its own notes, cost and papers.
  const [events, others] = partition(
    useVisitEvents(event),
    ({ id, status }) => status !== 'done' || id === eventId,
  );
  const sharedCost = useSharedCost(events);
  const episode = useRecord('episodes', events.find(({ episodeId }) => episodeId)?.episodeId);
  const accessTo = useAccessTo();
  if (!event) return <GoneScreen title={t('event.title')} />;

  const day = dayOfEvent(event, format.zone);
  const edit = () =>
    event.subtype === 'covering' && event.status === 'done'
      ? navigation.navigate('CoveringForm', { horseId: event.horseId, coveringId: eventId })
      : navigation.navigate('CareEventForm', { eventId });
  const leads = horse ? bookedCare([event], [horse]).flatMap(leadsOf) : [];
  const mayLog = accessTo(event.horseId).has('log');
  const mayDelete = events.every((each) => accessTo(each.horseId).can('careEvents', 'delete', each));
  function deleteEvents() {
    navigation.goBack();
    return remove(events);
  }

  return (
    <Screen
      title={t('event.title')}
      action={mayLog && <IconButton icon="pencil" label={t('event.edit')} onPress={edit} />}
      footer={
        isPlanned &&
        mayLog && (
          <Button
            icon="checkmark"
            label={t('event.markDone')}
            onPress={() => navigation.navigate('VisitDone', { eventId })}
          />
        )
      }
    >
      <EventHeadline event={event} events={events} />
      {leads.length > 0 && <NotificationsOffNotice />}
      {isPlanned &&
        events.map(({ id, horseId, diseases }) =>
          event.subtype === 'show' ? (
            <ShowCheck key={id} horseId={horseId} day={day} />
          ) : (
            <DoseWindowWarning key={id} eventId={id} horseId={horseId} day={day} diseases={diseases} />
          ),
        )}
      {event.status === 'done' && <EventOffers event={event} events={[...events, ...others]} />}
      {practitioner && (
        <Card flush>
          <PractitionerRow practitioner={practitioner} />
        </Card>
      )}
      <FactsCard
        facts={[
          { label: t('event.practitioner'), value: !practitioner && event.practitionerName },
          { label: t('event.diseases'), value: words.diseases(event.diseases) },
          {
            label: t('event.sharedCost'),
            value: events.length + others.length > 1 && sharedCost && format.money(sharedCost),
          },
          { label: t('event.product'), value: event.product, shape: 'short' },
          { label: t('event.batch'), value: event.batch, shape: 'short' },
          {
            label: t('event.reminders'),
            value: leads.map((minutes) => leadLabel(minutes)).join(', '),
            shape: 'prose',
          },
          { label: t('notes'), value: event.notes, shape: 'prose' },
        ]}
      />
      {episode && <EpisodeRow episode={episode} />}
      {others.length > 0 && (
        <Section title={t('event.sameVisit')}>
          <Rows>
            {others.map((other) => (
              <EventHorseRow
                key={other.id}
                event={other}
                onPress={() => navigation.replace('CareEvent', { eventId: other.id })}
              />
            ))}
          </Rows>
        </Section>
      )}
      <EventPapers eventId={eventId} horseId={event.horseId} />
      <View className="flex-row flex-wrap gap-3 pt-2">
        {mayLog && (
          <Button
            small
            variant="quiet"
            label={t(`event.turn.${event.status}`)}
            onPress={() => setStatus(events, isPlanned ? 'cancelled' : 'planned')}
            className="grow"
          />
        )}
        {mayDelete && (
          <Button
            small
            variant="destructive"
            label={t('common:delete')}
            onPress={deleteEvents}
            className="grow"
          />
        )}
      </View>
    </Screen>
  );
}
