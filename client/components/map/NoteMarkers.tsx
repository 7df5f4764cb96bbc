import { isInView, type Viewport } from '@licol/domain/map/camera';
import { useNotes, useNoteWords } from '../../hooks/map/usePathNotes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { noteLook } from './looks';
import { MapMarker } from './MapMarker';

const WIDEST_ZOOM = 10.5;
/** Each is a native view. */
const MOST_DRAWN = 60;

/** `isBackdrop` leaves taps to the map. */
export function NoteMarkers({ viewport, isBackdrop }: { viewport?: Viewport; isBackdrop?: boolean }) {
  const navigation = useAppNavigation();
  const words = useNoteWords();
  const view = viewport && viewport.zoom >= WIDEST_ZOOM ? viewport : null;
  return useNotes(view?.centre ?? null)
    .filter((note) => view && isInView(note, view))
    .slice(0, MOST_DRAWN)
    .map((note) => (
      <MapMarker
        key={note.id}
        small
        at={note}
        {...noteLook(note)}
        label={words.title(note)}
        onPress={isBackdrop ? undefined : () => navigation.navigate('Note', { noteId: note.id })}
      />
    ));
}
