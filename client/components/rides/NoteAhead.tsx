import type { LatLng } from '@licol/domain/common/geo';
import { warningNear } from '@licol/domain/map/pathNote';
import { useTranslation } from 'react-i18next';
import { useNotes } from '../../hooks/map/usePathNotes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { dotted } from '../../utils/dotted';
import { Button } from '../kit';
import { NOTE_ICONS } from '../map/looks';

/** Names the nearest hazard that the rider or someone else has noted close by. */
export function NoteAhead({ rider }: { rider: LatLng }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const navigation = useAppNavigation();
  const near = warningNear(rider, useNotes(rider), useToday());
  if (!near) return null;
  const { kind, id: noteId } = near.note;
  return (
    <Button
      small
      icon={NOTE_ICONS[kind]}
      label={dotted(
        t(kind === 'other' ? 'note.title' : `note.kinds.${kind}`),
        format.distance(near.distanceM),
      )}
      onPress={() => navigation.navigate('Note', { noteId })}
    />
  );
}
