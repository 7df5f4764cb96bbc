import { toLatLng, type Position } from '@licol/domain/common/geo';
import type { Day } from '@licol/domain/common/time';
import { spotsAlong } from '@licol/domain/map/alongRoute';
import { appliesOn, isWarning } from '@licol/domain/map/pathNote';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNotes } from '../../hooks/map/usePathNotes';
import { useFormat } from '../../hooks/useFormat';
import { Text } from '../kit';
import { NoteRow } from './NoteRow';

/** The notes that a route passes and that hold on the day of the ride. */
export function RouteNotes({ line, day }: { line: Position[]; day: Day }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const notes = useNotes(toLatLng(line[0]!));
  const passed = useMemo(
    () => spotsAlong(line, notes).filter(({ spot }) => appliesOn(spot, day)),
    [line, notes, day],
  );
  if (passed.length === 0) return null;
  const warns = passed.some(({ spot }) => isWarning(spot));
  return (
    <View className={`gap-1 rounded-2xl px-3 pb-1.5 pt-3 ${warns ? 'bg-warning-tint' : 'bg-page'}`}>
      <Text variant="label" color={warns ? 'warning' : 'subtle'}>
        {t('note.onRoute')}
      </Text>
      {passed.map(({ spot, atM }) => (
        <NoteRow key={spot.id} note={spot} trailing={format.distance(atM)} />
      ))}
    </View>
  );
}
