import { toPosition } from '@licol/domain/common/geo';
import { createRouter } from '@licol/domain/routing/router';
import { squareAddress } from '@licol/domain/routing/square';
import { mapValues, range } from 'es-toolkit';
import { buildSquare } from '../../backend/src/routing/buildSquare';
import { importSketch, sketchAround } from './sketchedMap';

const sitesOn = new WeakMap<object, number>();
const nextSite = (server: object) => sitesOn.set(server, (sitesOn.get(server) ?? -1) + 1).get(server);

/** Empty country, far from that of the other tests. Spots are metres east and north. */
export function emptySite(server: any, origin = { lat: 46, lng: nextSite(server) }) {
  const sketch = sketchAround(origin);
  return {
    ...sketch,
    /** Tracks that cross each other, so many to each side of the origin. */
    grid(spacingM: number, count: number) {
      const steps = range(-count, count + 1).map((step) => step * spacingM);
      return steps.flatMap((line) => [
        sketch.way({ highway: 'track' }, ...steps.map((east) => [east, line])),
        sketch.way({ highway: 'track' }, ...steps.map((north) => [line, north])),
      ]);
    },
    load: (...features: any[]) => importSketch(server.services.db, `Sample ${features[0].id}`, features),
    async loops(distance: number, from = [0, 0], more = '') {
      const [lng, lat] = sketch.position(from);
      return (await server.guest.get(`/api/loops?lat=${lat}&lng=${lng}&distance=${distance}${more}`)).body;
    },
    route: async (spots: number[][], more = '') =>
      (await server.guest.get(`/api/routes?points=${spots.map(sketch.position).join(';')}${more}`)).body,
  };
}

/** A phone's router, which downloads its squares. */
export const phoneRouter = (server: any) =>
  createRouter(async (tile) => (await server.guest.get(squareAddress(tile))).body);

/** Loads squares that are made on the spot, with no server. */
export const squaresOf = (ways: any[]) => async (tile: any) =>
  buildSquare(tile, { ways, patches: [], towns: [], isOnHorseRoute: () => false });

/** A query of the router, as the HTTP calls take it. */
export const queryString = (query: object) =>
  new URLSearchParams(
    mapValues(query, (value: any) => (value[0]?.lat ? value.map(toPosition).join(';') : String(value))),
  );
