import { MAX_DRAWN_PATHS } from '@licol/domain/map/linesInView';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFeatureCache } from '../../client/stores/map/featureCache';
import { SAMPLE_YARD } from '../../dev/standIns/samplePosition';
import { SAMPLE_LOOP, SAMPLE_VET, samplePaths } from '../support/sampleFeatures';
import { renderApp } from './renderApp';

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
