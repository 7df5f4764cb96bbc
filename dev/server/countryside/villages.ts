import { windowed } from 'es-toolkit';
import { blob } from './ground';
import { chance, toMetres, trace, type Metres } from './land';
import { PLACES, ROADS, VILLAGES, type Spot } from './plan';
import type { Sheet } from './sheet';

const PLOT_WIDTH = 1 / 24;

/** In eighths of a square from the crossroads. A village has the first three. */
const STREETS: Record<string, number[]> = {
  'Rue de l’Église': [-2, 0, -2, 1, -1, 2, 0, 2],
  'Rue de la Forge': [0, -2, 2, -2, 3, -1, 3, 0],
  'Rue du Lavoir': [0, 1, 2, 1, 2, 0],
  'Rue des Selliers': [-4, 0, -4, -2, -2, -4, 0, -4],
  'Rue du Marché': [-2, 0, -2, -2, 0, -2],
  'Rue des Tilleuls': [0, 4, 2, 4, 4, 2, 4, 0],
};

/** Houses face the street on both sides, and thin out away from the centre. */
function drawHouses(sheet: Sheet, street: Spot[], centre: Spot, reach: number) {
  for (const [here, next] of windowed(trace(street, PLOT_WIDTH), 2) as [Spot, Spot][]) {
    const remoteness = Math.hypot(here[0] - centre[0], here[1] - centre[1]) / reach;
    const mayBeJunction = here.every((value) => Math.abs(value * 8 - Math.round(value * 8)) < 0.01);
    if (remoteness > 1 || mayBeJunction) continue;
    const [[east, north], ahead] = [toMetres(here), toMetres(next)];
    const angle = Math.atan2(ahead[1] - north, ahead[0] - east);
    for (const side of [-1, 1]) {
      if (chance(...here, side) < 0.5 * remoteness) continue;
      const corner = (along: number, away: number): Metres => [
        east + side * (along * Math.cos(angle) - away * Math.sin(angle)),
        north + side * (along * Math.sin(angle) + away * Math.cos(angle)),
      ];
      const half = 5 + 5 * chance(...here, side, 1);
      const front = 9 + 9 * chance(...here, side, 2);
      const back = front + 8 + 5 * chance(...here, side, 3);
      sheet.outline([corner(-half, front), corner(half, front), corner(half, back), corner(-half, back)], {
        building: 'yes',
      });
    }
  }
}

export function drawVillages(sheet: Sheet): void {
  for (const { at, tags, reach } of VILLAGES) {
    sheet.point(at, tags);
    sheet.area(blob(at, reach), { landuse: 'residential' });
    for (const { through } of ROADS) drawHouses(sheet, through, at, reach);
    if (tags.place === 'hamlet') continue;
    const facing = chance(...at) < 0.5 ? -1 : 1;
    for (const [name, eighths] of Object.entries(STREETS).slice(0, tags.place === 'town' ? undefined : 3)) {
      const street = windowed(eighths, 2, 2).map(([u, v]): Spot => [
        at[0] + (facing * u!) / 8,
        at[1] + v! / 8,
      ]);
      sheet.line(trace(street), { highway: 'residential', surface: 'asphalt', name });
      drawHouses(sheet, street, at, reach);
    }
  }
  for (const { at, tags } of PLACES) sheet.point(at, tags);
}
