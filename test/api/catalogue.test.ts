import { toPosition } from '@licol/domain/common/geo';
import { describe, expect, test } from 'vitest';
import { readCatalogueFile } from '../../backend/src/importer/catalogue';
import { routeOfRelation } from '../../backend/src/importer/catalogue/osmRoutes';
import { pathFrom, YARD } from '../support/rides';

const positions = (...corners: number[][]) => pathFrom(YARD, ...corners).map(toPosition);

const trail = (properties: object, coordinates = positions([0, 0], [4000, 0])) => ({
  type: 'Feature',
  geometry: { type: 'LineString', coordinates },
  properties: { nom_itineraire: 'Sample trail', ...properties },
});
const trailsFile = (...features: unknown[]) =>
  Buffer.from(JSON.stringify({ type: 'FeatureCollection', features }));

describe('GPX', () => {
  const points = (tag: string, inside = (_: number) => '') =>
    [0, 1, 2].map((step) => `<${tag} lat="${48 + step / 1000}" lon="2">${inside(step)}</${tag}>`).join('');
  const track = (inside?) => `<trk><trkseg/><trkseg>${points('trkpt', inside)}</trkseg></trk>`;
  const read = (content: string | Buffer) =>
    readCatalogueFile(
      'Sample file.gpx',
      typeof content === 'string' ? Buffer.from(`\ufeff<gpx>${content}</gpx>`) : content,
    ).routes[0];

  test.each([
    ['a route alone', `<rte>${points('rtept')}</rte>`],
    ['a bad waypoint', `<wpt lat="x"/>${track()}`],
    ['the same outing as route and track', `<rte>${points('rtept')}</rte>${track()}`],
    ['one time on every point', track(() => '<time>2026-06-01T08:00:00Z</time>')],
    ['made-up times', track((step) => `<time>2026-06-01T08:00:0${step}Z</time>`)],
    ['times that run backwards', track((step) => `<time>2026-06-01T08:0${5 - step}:00Z</time>`)],
  ])('%s gives the whole length and an estimated time', (_, content) => {
    expect(read(content)).toMatchObject({
      title: 'Sample file',
      distanceM: 222,
      durationEstimated: true,
      activity: 'unstated',
    });
  });

  test('real times, heights and a declared encoding are used', () => {
    const body = track((step) => `<ele>${100 + step * 10}</ele><time>2026-06-01T08:0${step}:00</time>`);
    const file = `<?xml version="1.0" encoding="ISO-8859-1"?><gpx><metadata><name>Forêt</name></metadata>${body}</gpx>`;
    const route = read(Buffer.from(file, 'latin1'));
    expect(route).toMatchObject({
      title: 'Forêt',
      durationS: 120,
      durationEstimated: false,
      elevationGainM: 20,
    });
    expect(route.lines[0][0].at).toBe(Date.parse('2026-06-01T08:00:00Z'));
  });

  test('a file with no line, nested too deep or cut short says so', () => {
    expect(() => read('<trk>'.repeat(5000) + '</trk>'.repeat(5000))).toThrow('not a readable GPX');
    expect(() => read('<wpt lat="48" lon="2"/>')).toThrow('no line of at least 100 m');
    expect(() => read(Buffer.from(`<gpx>${track()}`.slice(0, -20)))).toThrow('not a readable GPX');
  });
});

describe('trail files', () => {
  test('a route says what it was made for, in plain text, with an estimated time', () => {
    const file = trailsFile(
      trail({
        pratique: 'Randonnée équestre',
        duree: '1,5',
        presentation: '<p>Gu&eacute;</p><script>x()</script>',
      }),
      trail({ pratique: 'pédestre', duree: 48, denivele_positif: '1,159' }),
      trail({ pratique: 'VTT' }),
      trail({}, [
        [652_000, 2_862_000],
        [653_000, 2_862_000],
      ]),
      null,
    );
    const { routes, skipped } = readCatalogueFile('sample.geojson', file);
    expect(routes).toMatchObject([
      { activity: 'horse', durationS: 5400, durationEstimated: true, description: 'Gué' },
      { activity: 'walking', durationS: 3600, elevationGainM: 1159 },
      { activity: 'cycling', elevationGainM: null },
    ]);
    expect(new Set(routes.map(({ key }) => key)).size).toBe(3);
    expect(skipped).toEqual([expect.stringContaining('WGS 84'), expect.stringContaining('nom_itineraire')]);
  });
});

describe('OpenStreetMap relations', () => {
  const lines = [
    positions([1000, 0], [2000, 0]),
    positions([3000, 0], [2000, 0]),
    positions([0, 0], [1000, 0]),
  ];
  const read = (tags: object) =>
    routeOfRelation({ id: 1, lines, tags: { route: 'hiking', name: 'Sample way', ...tags } });

  test('members in any order and direction make one line', () => {
    const route = read({});
    expect(route).toMatchObject({ activity: 'walking', distanceM: 3000 });
    expect(route.lines).toEqual([pathFrom(YARD, [0, 0], [1000, 0], [2000, 0], [3000, 0])]);
  });

  test.each([{ 'network:type': 'node_network' }, { name: undefined, ref: '12-47' }, { route: 'bus' }])(
    '%j makes no ride',
    (tags) => {
      expect(read(tags)).toBeNull();
    },
  );
});
