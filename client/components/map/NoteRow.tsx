import type { MapNote } from '@licol/domain/map/pathNote';
import { useNoteWords } from '../../hooks/map/usePathNotes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { noteLook } from './looks';
import { MarkerDisc } from './MapMarker';
import { Row } from './Row';

export function NoteRow({ note, trailing }: { note: MapNote; trailing?: string }) {
  const navigation = useAppNavigation();
  const words = useNoteWords();
  return (
    <Row
      leading={<MarkerDisc {...noteLook(note)} />}
      title={words.title(note)}
      details={[words.days(note), words.source(note)]}
      trailing={trailing}
      onPress={() => navigation.navigate('Note', { noteId: note.id })}
    />
  );
}
