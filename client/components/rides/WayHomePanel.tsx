import type { Homeward, RouteToFollow } from '@licol/domain/rides/guidance';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAddNote } from '../../hooks/map/usePathNotes';
import { usePosition } from '../../hooks/map/usePosition';
import { useGuidance, useRecording } from '../../hooks/rides/useRecording';
import { useArrival, useWayHome } from '../../hooks/rides/useWayHome';
import { useFormat } from '../../hooks/useFormat';
import { Button, Figure, IconButton, Notice, Segments } from '../kit';

const WAYS_HOME = ['ways', 'trail'] as const;

function Arrival({ route, homeward }: { route: RouteToFollow; homeward: Homeward }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const { leftM, leftS, arrival, sunset } = useArrival(route, homeward);
  const { wrongWayM } = homeward;
  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-2">
        <Figure onDark label={t('home.left')} value={format.distance(leftM)} />
        <Figure onDark label={t('loop.time')} value={format.duration(leftS)} />
        <Figure onDark label={t('home.arrival')} value={format.time(arrival)} />
        {!!sunset && <Figure onDark label={t('home.sunset')} value={format.time(sunset)} />}
      </View>
      <Notice tone="warning" icon="moon" message={!!sunset && arrival > sunset && t('home.afterSunset')} />
      <Notice
        tone="warning"
        message={!!wrongWayM && t('loop.wrongWayM', { distance: format.distance(wrongWayM) })}
      />
      <Notice tone="info" message={homeward.noWay && t(`home.noWay.${homeward.noWay}`)} />
    </>
  );
}

function NoteButton() {
  const { t } = useTranslation('map');
  const addNote = useAddNote();
  const { position } = usePosition();
  const rider = useRecording('lastFix') ?? position;
  return (
    <IconButton
      variant="onDark"
      icon="map-marker-alert"
      label={t('note.add')}
      disabled={!rider}
      onPress={() => addNote(rider!)}
    />
  );
}

/** Take me home, and the way home once it is being followed. A note on the path is beside it. */
export function WayHomePanel({ onStarted }: { onStarted(): void }) {
  const { t } = useTranslation('map');
  const route = useRecording('follow');
  const isOff = useGuidance()?.isOff;
  const { start, end, busy, error } = useWayHome(onStarted);
  const homeward = route?.homeward;
  const wide = { small: true, busy, className: 'flex-1' };
  return (
    <>
      <Notice message={error} />
      {homeward && <Arrival route={route} homeward={homeward} />}
      {homeward && isOff && (
        <Button
          small
          variant="gold"
          icon="refresh"
          label={t('home.again')}
          busy={busy}
          onPress={() => start(homeward.by)}
        />
      )}
      <View className="flex-row items-center gap-2">
        <NoteButton />
        {homeward ? (
          <>
            <View className="flex-1">
              <Segments
                options={WAYS_HOME.map((value) => ({ value, label: t(`home.by.${value}`) }))}
                value={homeward.by}
                onChange={start}
              />
            </View>
            <IconButton variant="onDark" icon="close" label={t('home.end')} onPress={end} />
          </>
        ) : (
          <Button
            {...wide}
            variant="quietOnDark"
            icon="home"
            label={t('home.go')}
            onPress={() => start('ways')}
          />
        )}
      </View>
    </>
  );
}
