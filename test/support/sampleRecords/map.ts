import { YARD } from '../rides';
import { AT } from './when';

const LOOP = {
  geometry: {
    type: 'LineString',
    coordinates: [
      [2, 48],
      [2.01, 48],
      [2, 48.01],
      [2, 48],
    ],
  },
  ...{ distanceM: 3200, durationS: 1900, approachM: 0, roadShare: 0.1, unstatedShare: 0.9, repeatedShare: 0 },
  ...{ surfaces: [], busyRoadM: 0, difficultM: 0, gates: 1, fords: 0, busyCrossings: 0, wayIds: [1] },
};

export async function addMapSamples(add) {
  await add('savedPlaces', { name: 'Sample yard', ...YARD });
  await add('placeSuggestions', { kind: 'new', category: 'stable', name: 'Sample stable', ...YARD });
  await add('savedLoops', { name: 'Sample loop', loop: LOOP });
  await add('avoidedPaths', { name: 'Sample lane', wayIds: [1, 2], ...YARD });
  const day = AT.slice(0, 10);
  await add('pathNotes', { kind: 'water', text: 'Sample trough', shared: true, seenOn: day, ...YARD });
  await add('noteVotes', { noteId: crypto.randomUUID(), verdict: 'there', day });
}
