import type { CareEvent } from '@licol/domain/care/careEvent';
import { upperFirst } from 'es-toolkit/string';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useEventStanding } from '../../hooks/care/useEventStanding';
import type { VisitEvent } from '../../hooks/care/useVisitEvents';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { Avatar, Badge, Figure, Icon, IconTile, Text } from '../kit';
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
  const { tone, label } = useEventStanding(event);
  return (
    <Rows>
      <View className="gap-4 p-4">
        <View className="flex-row items-center gap-3">
          <IconTile name={CARE_ICONS[event.type]} tone="dark" />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <Text variant="title" role="heading">
              {t(`types.${event.type}`)}
            </Text>
            <View>
              <Badge tone={tone} label={label} />
            </View>
          </View>
        </View>
        <View className="flex-row gap-3">
          <Figure
            label={t('event.day')}
            value={upperFirst(format.date(event.scheduledAt, 'full'))}
            className="flex-1"
          />
          <Figure label={t('event.time')} value={format.time(event.scheduledAt)} className="items-end" />
        </View>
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
