import type { LatLng } from '@licol/domain/common/geo';
import type { NearbyPath } from '@licol/domain/paths/path';
import { useTranslation } from 'react-i18next';
import { useLabels } from '../../hooks/map/useLabels';
import { useOpenLoopFinder } from '../../hooks/map/useLoopFinder';
import { useAddNote, useAlwaysAvoid } from '../../hooks/map/usePathNotes';
import { useRecords } from '../../hooks/useRecords';
import { Chip, ChipRow } from '../kit';

/** `at` is where the path was tapped. */
export function PathActions({ path, at, start }: { path: NearbyPath; at: LatLng; start: LatLng }) {
  const { t } = useTranslation('map');
  const labels = useLabels();
  const findLoop = useOpenLoopFinder();
  const addNote = useAddNote();
  const { avoid, stopAvoiding } = useAlwaysAvoid();
  const { wayIds } = path;
  const avoidedBy = useRecords('avoidedPaths').flatMap((avoided) =>
    avoided.wayIds.some((wayId) => wayIds.includes(wayId)) ? avoided.id : [],
  );
  const name = path.unnamed ? labels.pathKind(path) : path.name;
  return (
    <ChipRow scroll label={name}>
      <Chip icon="sync" label={t('steer.loopThrough')} onPress={() => findLoop(start, at)} />
      <Chip icon="map-marker-alert" label={t('note.add')} onPress={() => addNote(at)} />
      <Chip
        role="checkbox"
        icon="ban"
        label={t('avoid.always')}
        chosen={avoidedBy.length > 0}
        onPress={() => (avoidedBy.length > 0 ? stopAvoiding(avoidedBy) : avoid({ ...at, name, wayIds }))}
      />
    </ChipRow>
  );
}
