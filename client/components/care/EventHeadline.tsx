import { dayOfEvent, kindOf, type CareEvent } from '@licol/domain/care/careEvent';
import { upperFirst } from 'es-toolkit/string';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useCareWords } from '../../hooks/care/useCareWords';
import { useEventStanding } from '../../hooks/care/useEventStanding';
import type { VisitEvent } from '../../hooks/care/useVisitEvents';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { Avatar, Badge, Figure, Icon, IconTile, Text } from '../kit';
import { SignedBy } from '../sharing/SignedBy';
import { Rows } from './CareRow';
import { CARE_ICONS } from './icons';

export function EventHorseRow({ event, onPress }: { event: VisitEvent; onPress(): void }) {
  const format = useFormat();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-2.5 active:opacity-70"
    >
      <Avatar name={event.name} photoUrl={event.photoUrl} size="small" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="strong" color="ink" className="shrink">
          {event.name}
        </Text>
        {!!event.cost && <Text variant="value">{format.money(event.cost)}</Text>}
      </View>
      <Icon name="chevron-forward" color="muted" />
    </Pressable>
  );
}

/** What, when and for which horses. */
export function EventHeadline({ event, events }: { event: CareEvent; events: VisitEvent[] }) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const format = useFormat();
  const words = useCareWords();
  const kind = kindOf(event);
  const eggs = words.eggs(event);
  const { tone, label } = useEventStanding(event);
  return (
    <Rows>
      <View className="gap-4 p-4">
        <View className="flex-row items-center gap-3">
          <IconTile name={CARE_ICONS[kind]} tone="dark" />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <View className="shrink">
              {!!event.title && kind !== 'other' && <Text variant="label">{t(`types.${kind}`)}</Text>}
              <Text variant="title" role="heading">
                {words.name(event)}
              </Text>
            </View>
            <View>
              <Badge tone={tone} label={label} />
            </View>
          </View>
        </View>
        <View className="flex-row gap-3">
          <Figure
            label={t('event.day')}
            value={upperFirst(format.day(dayOfEvent(event, format.zone), 'full'))}
            className="flex-1"
          />
          {!event.allDay && (
            <Figure label={t('event.time')} value={format.time(event.scheduledAt)} className="items-end" />
          )}
        </View>
        {!!eggs && <Figure label={t('eggs.label')} value={eggs} />}
        {event.status === 'done' && <SignedBy records={[event]} day={dayOfEvent(event, format.zone)} />}
      </View>
      {events.map((each) => (
        <EventHorseRow
          key={each.id}
          event={each}
          onPress={() => navigation.navigate('HorseDetail', { horseId: each.horseId })}
        />
      ))}
    </Rows>
  );
}
