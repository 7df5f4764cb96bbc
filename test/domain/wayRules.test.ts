import { obstacleOf } from '@licol/domain/paths/obstacles';
import { isListedPath, wayFactsOf } from '@licol/domain/paths/wayFacts';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const tagsOf = (text: string) => Object.fromEntries(text.split(' ').map((tag) => tag.split('=')));
const HORSE_ROUTE = [{ kind: 'horse' as const, name: null, ref: null }];

describe('horse access', () => {
  test.each([
    ...['yes', 'designated', 'permissive', 'official'].map((value) => [
      `footway horse=${value}`,
      'allowed',
      'allowed',
    ]),
    ...['no', 'private'].flatMap((value) =>
      ['horse', 'access'].map((key) => [`bridleway ${key}=${value}`, 'forbidden', 'forbidden']),
    ),
    ...[
      'destination',
      'permit',
      'customers',
      'forestry',
      'agricultural',
      'dismount',
      'agricultural;forestry',
    ].flatMap((value) =>
      ['horse', 'access'].map((key) => [`track ${key}=${value}`, 'restricted', 'restricted']),
    ),
    ...['footway', 'pedestrian', 'cycleway', 'steps', 'footway access=yes'].map((way) => [
      way,
      'forbidden',
      'forbidden',
    ]),
    ...['track', 'path', 'track access=yes', 'track vehicle=no motor_vehicle=no', 'path horse=unknown'].map(
      (way) => [way, 'unstated', 'allowed'],
    ),
    ['bridleway', 'allowed', 'allowed'],
    ['track access=no horse=designated', 'allowed', 'allowed'],
    ['track access=yes horse=no', 'forbidden', 'forbidden'],
    ['track horse=yes horse:conditional=no@winter', 'restricted', 'restricted'],
  ])('highway=%s is %s, and %s on a horse route', (way, alone, onRoute) => {
    expect(wayFactsOf(tagsOf(`highway=${way}`)).horseAccess).toBe(alone);
    expect(wayFactsOf(tagsOf(`highway=${way}`), HORSE_ROUTE).horseAccess).toBe(onRoute);
  });

  test('says why', () => {
    const reason = (text: string) => wayFactsOf(tagsOf(text), HORSE_ROUTE).accessReason;
    expect(reason('highway=track access=no')).toEqual({ rule: 'tag', key: 'access', value: 'no' });
    expect(reason('highway=track')).toEqual({ rule: 'horse_route' });
    expect(reason('highway=steps')).toEqual({ rule: 'default', kind: 'steps' });
  });

  test('is never "allowed" unless the data speaks of horses', () => {
    const value = fc.oneof(fc.constantFrom('yes', 'designated', 'permissive', 'no'), fc.string());
    const highway = fc.constantFrom('track', 'path', 'footway', 'cycleway', 'service', 'residential');
    const tags = fc.record(
      { highway, access: value, foot: value, bicycle: value, vehicle: value },
      { requiredKeys: ['highway'] },
    );
    fc.assert(
      fc.property(
        tags,
        (some) => wayFactsOf(some, [{ kind: 'hiking', name: null, ref: null }]).horseAccess !== 'allowed',
      ),
    );
  });
});

test.each([
  ['highway=footway', 'footway', true],
  ['highway=footway footway=sidewalk', 'footway', false],
  ['highway=footway footway=crossing', 'footway', false],
  ['highway=service', 'service', false],
  ...['residential', 'living_street', 'unclassified', 'tertiary'].map((road) => [
    `highway=${road}`,
    'quiet_road',
    false,
  ]),
  ...['secondary', 'primary'].map((road) => [`highway=${road}`, 'busy_road', false]),
])('%s is a %s; listed as a path: %s', (text: string, kind, listed) => {
  const facts = wayFactsOf(tagsOf(text));
  expect([facts.kind, isListedPath(tagsOf(text), facts.kind)]).toEqual([kind, listed]);
});

test('fast roads and unbuilt ones are never used', () => {
  for (const highway of ['motorway', 'construction', 'proposed']) expect(wayFactsOf({ highway })).toBeNull();
  for (const text of ['highway=trunk horse=yes', 'highway=primary motorroad=yes']) {
    expect(wayFactsOf(tagsOf(text), HORSE_ROUTE)).toMatchObject({
      horseAccess: 'forbidden',
      footAccess: 'forbidden',
    });
  }
});

test.each([
  ['sac_scale=hiking', { terrain: 'easy' }],
  ['sac_scale=mountain_hiking', { terrain: 'demanding' }],
  ['horse_scale=demanding', { terrain: 'demanding' }],
  ['sac_scale=demanding_mountain_hiking horse_scale=demanding', { terrain: 'dangerous' }],
  ['sac_scale=mountain_hiking horse_scale=impossible', { terrain: 'dangerous' }],
  ['surface=compacted tracktype=grade1', { surface: 'gravel' }],
  ['tracktype=grade1', { surface: 'paved' }],
  ['surface=constructor', { surface: 'unknown' }],
  ['access=private foot=yes', { horseAccess: 'forbidden', footAccess: 'allowed' }],
])('a path with %s has %o', (text, facts) => {
  expect(wayFactsOf(tagsOf(`highway=path ${text}`))).toMatchObject(facts);
});

describe('barriers', () => {
  test.each([
    ...['stile', 'kissing_gate', 'turnstile', 'cycle_barrier', 'cattle_grid'].flatMap((kind) => [
      [`barrier=${kind}`, kind, true, false],
      [`barrier=${kind} access=yes`, kind, true, false],
      [`barrier=${kind} horse=yes`, kind, false, false],
    ]),
    ['barrier=horse_stile', 'horse_stile', false, false],
    ['barrier=gate', 'gate', false, false],
    ['barrier=gate motor_vehicle=no', 'gate', false, false],
    ['barrier=gate access=private', 'gate', true, true],
    ['barrier=gate access=private foot=yes', 'gate', true, false],
    ['barrier=gate locked=yes', 'locked_gate', true, true],
    ['barrier=gate locked=yes horse=yes', 'locked_gate', false, true],
    ['barrier=bollard horse=no', 'barrier', true, false],
    ['barrier=fence', 'barrier', true, true],
    ['ford=yes', 'ford', false, false],
  ])('%s is a %s; blocks a horse: %s, a walker: %s', (text: string, kind, blocksHorse, blocksFoot) => {
    expect(obstacleOf(tagsOf(text))).toEqual({ kind, blocksHorse, blocksFoot });
  });

  test.each(['barrier=bollard', 'barrier=kerb', 'ford=no', 'highway=crossing'])(
    '%s is no obstacle',
    (text) => {
      expect(obstacleOf(tagsOf(text))).toBeNull();
    },
  );
});
