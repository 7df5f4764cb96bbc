import { maxBy } from 'es-toolkit';
import { loadTrailTable } from '../catalogue';
import { TRAIL_LAYOUT } from '../catalogue/readTrails';
import type { Format } from '../formats';
import { readBusinessRegister, REGISTER_LAYOUT } from '../places/businessRegister';
import { placeLoader } from '../places/loadPlaces';
import { LIST_LAYOUT, readPlaceList } from '../places/placeList';
import { CENSUS_LAYOUT, readSportsCensus } from '../places/sportsCensus';
import { findHeader, type Layout } from './header';
import { headOf } from './readRows';

const licence = 'etalab-2.0';

const FORMATS: (Format & { layout: Layout })[] = [
  { layout: LIST_LAYOUT, load: placeLoader(readPlaceList) },
  {
    layout: CENSUS_LAYOUT,
    load: placeLoader(readSportsCensus),
    credit: { credit: 'Ministère des Sports, Data ES', licence },
  },
  {
    layout: REGISTER_LAYOUT,
    load: placeLoader(readBusinessRegister),
    credit: { credit: 'Insee, Sirene', licence },
  },
  { layout: TRAIL_LAYOUT, load: loadTrailTable },
];

/** Told by the headings. A file that fits no format is read as the closest, whose reader names what is missing. */
export async function csvFormatOf(file: string): Promise<Format> {
  const head = await headOf(file);
  const tried = FORMATS.map((format) => ({ format, ...findHeader(head, format.layout) }));
  const fitting = tried.find(({ missing }) => missing.length === 0);
  return (fitting ?? maxBy(tried, ({ found }) => found.length)!).format;
}
