import {
  isBlocking,
  isOwn,
  isWarning,
  type MapNote,
  type PathNote,
  type SharedNote,
} from '@licol/domain/map/pathNote';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, GoneScreen, IconButton, IconTile, Notice, Text } from '../../../components/kit';
import { FloatingBack, MapCanvas, MapMarker, MapWithSheet } from '../../../components/map';
import { noteLook } from '../../../components/map/looks';
import { Row } from '../../../components/map/Row';
import { SheetTitle } from '../../../components/map/SheetTitle';
import { useNoteActions, type NoteActions } from '../../../hooks/map/useNoteActions';
import { useAsShared, useNotes, useNoteWords } from '../../../hooks/map/usePathNotes';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';

function Sharing({ note }: { note: MapNote }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const { shared, isSent } = useAsShared(note);
  if (isOwn(note) && !note.shared)
    return (
      <Row
        leading={<IconTile name="lock-closed" />}
        title={t(shared ? 'note.stillShared' : 'note.private')}
      />
    );
  if (!shared)
    return (
      <Row
        leading={<IconTile name="eye-off" />}
        title={t(isSent ? 'note.notShown' : 'note.notSent')}
        details={[isSent && t('note.notShownWhy')]}
      />
    );
  const { shownUntil, confirmations, goneVotes } = shared;
  return (
    <Row
      leading={<IconTile name="people" />}
      title={t('note.sharedUntil', { day: format.day(shownUntil) })}
      details={[
        confirmations > 0 ? t('note.confirmed', { count: confirmations }) : t('note.unconfirmed'),
        goneVotes > 0 && t('note.saidGone'),
      ]}
    />
  );
}

function OwnSteering({ note }: { note: PathNote }) {
  const { t } = useTranslation('map');
  const hasDays = note.weekdays.length > 0 || !!note.firstDay;
  return (
    isBlocking(note) && (
      <Row
        leading={<IconTile name="ban" tone="danger" />}
        title={t(hasDays ? 'note.steersOnDays' : 'note.steers')}
      />
    )
  );
}

function OthersActions({ note, actions }: { note: SharedNote; actions: NoteActions }) {
  const { t } = useTranslation('map');
  return (
    <>
      {isWarning(note) && (
        <>
          <Text variant="caption">{t('note.onlyWarns')}</Text>
          <Button
            small
            variant="quiet"
            icon="ban"
            label={t('note.blocks')}
            onPress={() => actions.run('adopt')}
          />
        </>
      )}
      <Button
        small
        variant="link"
        icon="flag-outline"
        label={t('note.report')}
        onPress={() => actions.run('report')}
      />
    </>
  );
}

function Note({ note }: { note: MapNote }) {
  const { t } = useTranslation(['map', 'common']);
  const navigation = useAppNavigation();
  const words = useNoteWords();
  const actions = useNoteActions(note);
  const title = t(note.kind === 'other' ? 'note.title' : `note.kinds.${note.kind}`);
  return (
    <MapWithSheet
      map={(insets) => (
        <MapCanvas focus={{ centre: note, zoom: 15 }} insets={insets}>
          <MapMarker at={note} {...noteLook(note)} label={title} />
        </MapCanvas>
      )}
      top={<FloatingBack />}
      header={
        <SheetTitle title={title} detail={words.source(note)}>
          {isOwn(note) && (
            <IconButton
              icon="pencil"
              label={t('common:edit')}
              onPress={() => navigation.navigate('NoteForm', { noteId: note.id })}
            />
          )}
        </SheetTitle>
      }
      footer={
        <>
          <Notice message={actions.error} />
          <View className="flex-row gap-2">
            <Button
              small
              className="flex-1"
              icon={actions.isSeenToday ? 'checkmark' : undefined}
              label={t('note.stillThere')}
              disabled={actions.isSeenToday}
              onPress={() => actions.run('confirm')}
            />
            <Button
              small
              variant={isOwn(note) ? 'destructive' : 'quiet'}
              className="flex-1"
              label={t(isOwn(note) ? 'common:delete' : 'note.gone')}
              onPress={() => actions.run('clear')}
            />
          </View>
        </>
      }
    >
      {!!note.text && <Text>{note.text}</Text>}
      {note.kind === 'hunting' && (
        <Row
          leading={<IconTile name="calendar" />}
          title={words.days(note) || t('note.everyDay')}
          details={[words.season(note) ?? t('note.allYear')]}
        />
      )}
      {isOwn(note) && <OwnSteering note={note} />}
      <Sharing note={note} />
      {!isOwn(note) && <OthersActions note={note} actions={actions} />}
    </MapWithSheet>
  );
}

export function NoteScreen({ noteId }: { noteId: string }) {
  const { t } = useTranslation('map');
  const note = useNotes(null).find(({ id }) => id === noteId);
  return note ? <Note note={note} /> : <GoneScreen title={t('note.title')} />;
}
