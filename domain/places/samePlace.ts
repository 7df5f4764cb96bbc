import { intersection, isSubset, minBy } from 'es-toolkit/array';
import Flatbush from 'flatbush';
import { haversineM } from '../common/geo';
import { worldSideM, worldX, worldY } from '../common/mercator';
import { YARDS, type PlaceEntry } from './place';
import { searchKey } from './search';
import { LEGAL_FORMS, SMALL_WORDS } from './tidyName';

/** How far apart two entries of one place may lie, by what they share. */
const WITHIN_M = { town: 5000, nameOrPhone: 600, partOfName: 300, commonName: 200 };
/** An entry with no name of its own. A yard's sources each point at another of its arenas. */
const VAGUE_WITHIN_M = { namedYard: 400, otherYard: 150, practice: 60 };
const MOST_COMPARED = 30;

const COMMON_WORDS = new Set([
  ...LEGAL_FORMS,
  ...SMALL_WORDS,
  ...'clinique cabinet veterinaire veterinaires docteur docteurs dr drs association societe saint sainte'.split(
    ' ',
  ),
  ...'centre club equestre hippique poney ecole equitation ecurie ecuries haras ferme pension sellerie'.split(
    ' ',
  ),
  ...'marechal ferrant marechalerie osteopathe dentiste equin equine'.split(' '),
  ...'dierenarts dierenartsen dierenartsenpraktijk dierenartspraktijk dierenkliniek het van'.split(' '),
]);

const wordsOf = (text: string | null) => (text ? searchKey(text).split(' ') : []);

function traitsOf<Entry extends PlaceEntry>(entry: Entry, index: number) {
  const [name, town] = [wordsOf(entry.name), wordsOf(entry.town)];
  const ownWords = name.filter((word) => !COMMON_WORDS.has(word) && !town.includes(word)).sort();
  return {
    entry,
    index,
    name: name.join(''),
    ownWords,
    /** 2 for a name of its own, 1 for one such as "Clinique vétérinaire de Lannion", 0 for none. */
    rank: ownWords.length > 0 ? 2 : Math.min(1, name.length),
    phone: /\d{9}$/.exec(entry.phone?.replace(/\D/g, '') ?? '')?.[0],
    trades: entry.categories.map((category) => (YARDS.includes(category) ? 'yard' : category)),
  };
}
type Traits = ReturnType<typeof traitsOf<PlaceEntry>>;

/** The distance up to which two entries prove to be one place. */
function provenWithinM(one: Traits, other: Traits): number {
  const bothNamed = one.rank === 2 && other.rank === 2;
  const isSameName = one.name === other.name || String(one.ownWords) === String(other.ownWords);
  if ((bothNamed && isSameName) || (one.phone && one.phone === other.phone))
    return one.entry.townOnly || other.entry.townOnly ? WITHIN_M.town : WITHIN_M.nameOrPhone;
  if (!bothNamed || (one.phone && other.phone) || one.entry.townOnly || other.entry.townOnly) return -1;
  return isSubset(one.ownWords, other.ownWords) || isSubset(other.ownWords, one.ownWords)
    ? WITHIN_M.partOfName
    : -1;
}

/** The same for an entry with no name of its own, where nearness is all the evidence. */
function likelyWithinM(vague: Traits, other: Traits): number {
  if (vague.name && vague.name === other.name) return WITHIN_M.commonName;
  const differs = vague.rank > other.rank || (vague.phone && other.phone);
  if (differs || vague.entry.townOnly || other.entry.townOnly) return -1;
  if (!vague.trades.includes('yard')) return VAGUE_WITHIN_M.practice;
  return vague.rank === 0 && other.rank > 0 ? VAGUE_WITHIN_M.namedYard : VAGUE_WITHIN_M.otherYard;
}

/** Groups the entries that are one place. In each group the best comes first: with premises, then best named. */
export function groupSamePlaces<Entry extends PlaceEntry>(entries: Entry[]): Entry[][] {
  if (entries.length === 0) return [];
  const all = entries.map(traitsOf);
  const positions = new Flatbush(all.length);
  for (const { lat, lng } of entries) positions.add(worldX(lng), worldY(lat));
  positions.finish();

  const parents = all.map(({ index }) => index);
  function rootOf(index: number) {
    while (parents[index] !== index) index = parents[index] = parents[parents[index]!]!;
    return index;
  }
  const join = (one: number, other: number) => (parents[rootOf(one)] = rootOf(other));

  const firstWithId = new Map<string, number>();
  for (const one of all) {
    const { lat, lng, sourceId, townOnly } = one.entry;
    if (!firstWithId.has(sourceId)) firstWithId.set(sourceId, one.index);
    join(one.index, firstWithId.get(sourceId)!);

    const reach = (townOnly ? WITHIN_M.town : WITHIN_M.nameOrPhone) / worldSideM(lat);
    const isOfTrade = (at: number) =>
      at !== one.index && intersection(one.trades, all[at]!.trades).length > 0;
    const near = positions
      .neighbors(worldX(lng), worldY(lat), MOST_COMPARED, reach, isOfTrade)
      .map((at) => ({ other: all[at]!, metres: haversineM(one.entry, entries[at]!) }));
    const proven = near.filter(({ other, metres }) => metres <= provenWithinM(one, other));
    for (const { other } of proven) join(one.index, other.index);
    if (one.rank === 2 || proven.length > 0) continue;
    // One link only, so that an unnamed entry between two places does not make them one.
    const likely = near.filter(({ other, metres }) => metres <= likelyWithinM(one, other));
    const best = minBy(likely, ({ other }) =>
      one.name && other.name === one.name ? 0 : other.rank > one.rank ? 1 : 2,
    );
    if (best) join(one.index, best.other.index);
  }

  const groups = new Map<number, Entry[]>();
  const merit = ({ entry, rank }: Traits) => rank + (entry.townOnly ? 0 : 3);
  for (const { entry, index } of all.sort((a, b) => merit(b) - merit(a) || a.index - b.index)) {
    const root = rootOf(index);
    if (!groups.has(root)) groups.set(root, []);
    groups.get(root)!.push(entry);
  }
  return [...groups.values()];
}
