import { latitude, longitude } from '@licol/domain/common/fields';
import type { LatLng } from '@licol/domain/common/geo';
import { fold } from '@licol/domain/common/text';
import { isBoardingYard } from '@licol/domain/places/businessRules';
import { isRidingSchool } from '@licol/domain/places/placeRules';
import { roundDegrees } from '@licol/domain/rides/shape';
import { compact, medianBy } from 'es-toolkit';
import type { PlaceRecord } from '../../models/placeRecords';
import { townOfCommune } from '../../places/townCentre';
import { faultAt, readRows, type Row } from '../csv/readRows';
import { addressOf, fiveDigits, registerText } from './registerText';

/** Data ES has a row for each arena or track. It is exported with short headings, or with their labels. */
export const CENSUS_LAYOUT = {
  headings: {
    site: ['inst_numero', "Numéro de l'installation sportive"],
    name: ['inst_nom', "Nom de l'installation sportive", 'nom_installation'],
    type: ['equip_type_name', "Type d'équipement sportif", 'type_equipement'],
    family: ['equip_type_famille', "Famille d'équipement sportif"],
    closed: ['inst_hs_bool', 'Installation hors-service'],
    street: ['inst_adresse', 'Adresse'],
    postcode: ['inst_cp', 'Code postal'],
    town: ['new_name', 'Commune nom', 'inst_com_nom', 'commune'],
    townCode: ['new_code', 'Commune INSEE'],
    lat: ['equip_y', 'Latitude'],
    lng: ['equip_x', 'Longitude'],
    point: ['equip_coordonnees', 'coordonnees'],
  },
  required: ['site', 'name', 'type'],
  maxRows: 2_000_000,
} as const;
type Cells = Row<keyof typeof CENSUS_LAYOUT.headings>['cells'];

const FOR_RIDING = /^(carriere|manege|parcours (de cross|d obstacles)$)|equestre|horse ball/;
const FOR_SHOW = /^(piste de course|terrain de polo)/;
const PUBLIC_GROUND = /^(hippodrome|stade|terrain)\b/;

function positionOf({ lat, lng, point }: Cells): LatLng | null {
  // A point is "48.7, -3.4", or has its parts named.
  const named = (key: string) => new RegExp(`${key}\\W*?: *([-\\d.]+)`, 'i').exec(point)?.[1];
  const [north = '', east = ''] = lat
    ? [lat, lng]
    : point.includes(':')
      ? [named('lat'), named('lon')]
      : point.split(',');
  const plain = (typed: string) => typed.replace('−', '-');
  const position = { lat: latitude.safeParse(plain(north)).data, lng: longitude.safeParse(plain(east)).data };
  return position.lat && position.lng !== undefined ? (position as LatLng) : null;
}

/** One riding centre in the middle of the site's arenas, or why there is none. */
function placeOf(site: string, equipment: Cells[]): PlaceRecord | string {
  const cells = equipment[0]!;
  if (/^(true|oui|vrai|1)$/i.test(cells.closed)) return 'as out of service';
  if (PUBLIC_GROUND.test(fold(cells.name)) || equipment.every(({ type }) => FOR_SHOW.test(fold(type))))
    return 'as racecourses or show grounds';
  const positions = compact(equipment.map(positionOf));
  if (positions.length === 0) return 'with no position';
  const town = registerText(cells.town) ?? townOfCommune(fiveDigits(cells.townCode))?.name ?? null;
  return {
    sourceId: `data-es/${site}`,
    categories: compact([
      'stable',
      isRidingSchool({ name: cells.name }) && 'instructor',
      isBoardingYard(fold(cells.name)) && 'boarding',
    ] as const),
    name: registerText(cells.name),
    lat: roundDegrees(medianBy(positions, ({ lat }) => lat)),
    lng: roundDegrees(medianBy(positions, ({ lng }) => lng)),
    address: addressOf(registerText(cells.street), cells.postcode, town),
    town,
    phone: null,
    equine: true,
  };
}

export async function* readSportsCensus(file: string) {
  const sites = new Map<string, Cells[]>();
  for await (const rows of readRows(file, CENSUS_LAYOUT)) {
    for (const { line, cells } of rows) {
      const type = fold(cells.type);
      const isEquestrian = cells.family
        ? /questre/i.test(cells.family)
        : FOR_RIDING.test(type) || FOR_SHOW.test(type);
      if (!isEquestrian) continue;
      if (!/^\w{1,30}$/.test(cells.site)) throw faultAt(line, 'The site has no number.');
      // A copy, since each cell would keep its whole piece of the file in memory.
      const kept = structuredClone(cells);
      const site = kept.site.toUpperCase();
      if (!sites.get(site)?.push(kept)) sites.set(site, [kept]);
    }
  }

  yield [...sites].map(([site, equipment]) => placeOf(site, equipment));
}
