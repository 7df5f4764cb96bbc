import { readFileSync } from 'node:fs';
import { METRES_PER_DEGREE } from '@licol/domain/common/geo';
import { createFallRule, isTravelling } from '@licol/domain/safety/fallRule';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { withNoise } from '../../dev/standIns/routeReplay';
import { outsideData } from '../support/outsideData';

const HERTZ = 25;

/** The recordings hold no positions, so each gait is given a usual speed, in m/s. */
function gait(name: string, speed: number) {
  const text = readFileSync(outsideData('motion', `${name}.csv`), 'utf8');
  const { data } = Papa.parse<any>(text, { header: true, dynamicTyping: true, skipEmptyLines: true });
  return data.map(({ x_g: x, y_g: y, z_g: z }) => ({ x, y, z, speed }));
}

const [stand, walk, trot] = [gait('stand', 0), gait('walk', 1.6), gait('trot', 3.6)];
const IMPACT = { x: 5, y: 0, z: 0, speed: 0 };

function fallsIn(samples, { withGps = true } = {}) {
  const hasFallen = createFallRule();
  const fixes = [];
  let metres = 0;
  return samples.filter((sample, index) => {
    const at = (index * 1000) / HERTZ;
    metres += sample.speed / HERTZ;
    if (withGps && index % HERTZ === 0) {
      fixes.push({
        ...withNoise({ lat: 47 + metres / METRES_PER_DEGREE, lng: 2 }, 3, fixes.length),
        at,
        accuracyM: 5,
      });
    }
    return hasFallen({ ...sample, at }, () => isTravelling(fixes.slice(-30), at));
  }).length;
}

/** A trot that drops to a walk, 160 times, each from another second of the two recordings. */
const transitions = Array.from({ length: 160 }, (_, second) =>
  [trot, walk].flatMap((samples) => samples.slice(second * HERTZ, (second + 20) * HERTZ)),
).flat();

test.each([
  ['standing', stand],
  ['a walk', walk],
  ['a trot', trot],
  ['a trot followed by a walk', [...trot, ...walk]],
  ['every change from trot to walk', transitions],
])('%s raises nothing', (_, samples) => expect(fallsIn(samples)).toBe(0));

test('it is the fixes that keep a change from trot to walk quiet', () => {
  expect(fallsIn(transitions, { withGps: false })).toBeGreaterThan(0);
});

test('an impact at a trot, followed by real stillness, is a fall', () => {
  expect(fallsIn([...trot, IMPACT, ...stand])).toBe(1);
});
