import { toPosition } from '@licol/domain/common/geo';
import { MAX_DRAWN_PATHS } from '@licol/domain/map/linesInView';
import { squaresForLoops } from '@licol/domain/routing/loops/findLoops';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createWayReader } from '../../../backend/src/importer/osm/wayReader';
import { buildSquare } from '../../../backend/src/routing/buildSquare';
import { toShape } from '../../../backend/src/utils/shapes';
import { createFeatureCache } from '../../../client/stores/map/featureCache';
import { createMapFiles } from '../../../client/stores/map/mapFiles';
import { offset } from '../../../dev/standIns/routeReplay';
import { SAMPLE_YARD } from '../../../dev/standIns/samplePosition';
import { SAMPLE_LOOP, SAMPLE_VET, samplePaths } from '../../support/sampleFeatures';
import { renderApp } from '../renderApp';

/** Nothing is laid out here, and the map waits for its size and the sheet's. */
async function layOut() {
  for (let pass = 0; pass < 2; pass++) {
    const views = screen.UNSAFE_root.findAll(
      ({ type, props }) => type === 'View' && props.onLayout?.name === 'onSizeLayout',
    );
    await act(async () =>
      views.forEach(({ props }) =>
        props.onLayout({
          nativeEvent: { layout: { width: 390, height: props.className?.includes('flex-1') ? 780 : 80 } },
        }),
      ),
    );
  }
}

test('the Map tab draws a bounded number of the cached paths', async () => {
  const app = await renderApp();
  await createFeatureCache(app.stores).remember(samplePaths(SAMPLE_YARD, 500, 800));
  await app.goTo('Home', { screen: 'Map' });
  expect(await screen.findByText('500 on this phone')).toBeOnTheScreen();
  await layOut();
  await waitFor(() => expect(screen.getAllByTestId('map-stroke')).toHaveLength(MAX_DRAWN_PATHS));

  await act(async () => screen.getByTestId('map').props.onPress(SAMPLE_YARD));
  expect(screen.getByText('Gates, fords and obstacles')).toBeOnTheScreen();
});

test('every other map screen renders, and with no map key says why there is no map', async () => {
  const app = await renderApp();
  app.stores.devices.map = null;
  const { records } = app.stores;
  const placeId = await act(() =>
    records.create('savedPlaces', { name: 'The yard', kind: 'home', ...SAMPLE_YARD }),
  );
  const loopId = await act(() => records.create('savedLoops', { name: 'Sunday loop', loop: SAMPLE_LOOP }));
  const wish = { distance: 6000, mode: 'horse', byTime: false };

  for (const [name, params, text] of [
    ['MapSearch', undefined, 'Near me'],
    ['SavedPlaces', undefined, 'Keep this area'],
    ['SavedPlaceForm', { placeId }, /no Google Maps key/],
    ['Loops', { start: SAMPLE_YARD, wish }, 'This map is not on the phone'],
    ['SavedLoop', { loopId }, 'Busy-road crossings'],
    ['SavedLoopForm', { loopId }, 'Delete this route'],
    ['SavedLoops', undefined, 'Draw a route'],
    ['OwnNotes', undefined, 'Avoided paths'],
    ['NoteForm', { draft: { ...SAMPLE_YARD, kind: 'hunting', shared: false } }, 'Hunting days'],
    ['SuggestionForm', { draft: { kind: 'new', category: 'farrier' } }, 'Travels up to (km)'],
    ['Suggestions', undefined, 'No suggestion'],
    ['DataCredits', undefined, 'About OpenStreetMap'],
    ['PlaceDetail', { place: SAMPLE_VET }, 'May not treat horses'],
  ] as const) {
    await app.goTo(name, params);
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  fireEvent.press(screen.getByRole('button', { name: 'Add as practitioner' }));
  await waitFor(() =>
    expect(records.list('practitioners')).toMatchObject([{ name: 'Veterinary practice, Bellefougère' }]),
  );
});

test('from the squares on the phone, a loop is found, redrawn and ridden, and a noted tree lengthens the way home', async () => {
  const app = await renderApp({ permissions: { location: 'granted' } });
  const ring = [
    [0, 0],
    [1500, 0],
    [1500, 1500],
    [0, 1500],
    [0, 0],
  ].map(([north, east]) => offset(SAMPLE_YARD, north, east));
  const ways = [createWayReader([]).read(1, { highway: 'track' }, toShape(ring.map(toPosition)))];
  const squares = createMapFiles(app.stores, 'square', async (tile) =>
    buildSquare(tile, { ways, patches: [], towns: [], isOnHorseRoute: () => false }),
  );
  const tiles = squaresForLoops(SAMPLE_YARD);
  await squares.putBrowsed(tiles, await squares.fetch(tiles));
  async function press(name: string) {
    const button = await screen.findByRole('button', { name, disabled: false });
    await act(async () => fireEvent.press(button));
  }

  await app.goTo('Loops', { start: SAMPLE_YARD, wish: { distance: 6000, mode: 'horse', byTime: false } });
  await press('Change its line');
  await press('Reverse');
  await layOut();
  expect(screen.getAllByTestId('map-pin').map(({ props }) => props.label)).toContain('Point 3');
  await press('Save this route');
  expect(await screen.findByText(/^Checked for today/)).toBeOnTheScreen();
  await press('Start this ride');
  await press('Start');
  await screen.findByLabelText('Pause');
  await act(() => app.replay({ route: [SAMPLE_YARD, offset(SAMPLE_YARD, 100, 0)] }));
  await press('Add a note');
  await press('Fallen tree');
  await act(() => app.replay({ route: [100, 200].map((north) => offset(SAMPLE_YARD, north, 0)) }));
  await press('Take me home');
  expect(await screen.findByText(/^5\.8\skm$/)).toBeOnTheScreen();

  await app.goTo('Note', { noteId: app.stores.records.list('pathNotes')[0].id });
  expect(await screen.findByText('Your routes keep away from it')).toBeOnTheScreen();
});
