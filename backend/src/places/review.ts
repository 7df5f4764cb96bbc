import { randomUUID } from 'node:crypto';
import type { PlaceEntry } from '@licol/domain/places/place';
import { compact } from 'es-toolkit';
import { inTransaction, type Db } from '../config/db';
import { SetupError } from '../config/settings';
import { inImport } from '../models/datasets';
import {
  deleteDecision,
  saveDecision,
  settleSuggestion,
  waitingSuggestions,
} from '../models/placeSuggestions';
import { printable } from '../utils/runCommand';
import { decisionOf, listedEntry } from './decisionOf';
import type { Decision } from './mergeEntries';

const inWords = ({ categories, name, phone, address, town, rangeKm, lat, lng }: PlaceEntry) =>
  compact([
    categories.join(', '),
    name,
    phone,
    address,
    town,
    rangeKm && `travels ${rangeKm} km`,
    `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
  ]).join(' | ');

const effectOf = ({ kind, entry, changes }: Decision) =>
  kind === 'wrong'
    ? [`from ${inWords(entry)}`, `to   ${inWords({ ...entry, ...changes })}`]
    : [`${kind === 'new' ? 'adds' : 'removes'} ${inWords(entry)}`];

const paragraph = (...lines: (string | null)[]) => compact(lines).map(printable).join('\n  ');
const told = (id: string, decision: Decision) =>
  paragraph(`Done. To take it back: npm run moderate -- undo ${id}`, ...effectOf(decision));

/** A paragraph for each suggestion that waits, with what approving it would do. */
export async function listSuggestions(db: Db): Promise<string[]> {
  const paragraphs = [];
  for (const suggestion of await waitingSuggestions(db)) {
    const { kind, reviewId, placeId, author, name, note } = suggestion;
    const effect = await decisionOf(db, suggestion).then(effectOf, (error: unknown) => {
      if (!(error instanceof SetupError)) throw error;
      return [name, error.message];
    });
    paragraphs.push(
      paragraph(
        `${kind} place ${reviewId}`,
        `by ${author}${placeId ? ` on ${placeId}` : ''}`,
        ...effect,
        note && `note: ${note}`,
      ),
    );
  }
  return paragraphs;
}

/** `town` stands in for one that the server does not know. */
export const approveSuggestion = (db: Db, reviewId: string, town?: string) =>
  inImport(db, async (transaction) => {
    const [suggestion] = await waitingSuggestions(transaction, reviewId);
    const decision =
      suggestion && (await decisionOf(transaction, { ...suggestion, town: town || suggestion.town }));
    if (!decision || !(await settleSuggestion(transaction, reviewId, 'approved')))
      throw new SetupError(`No suggestion ${reviewId} is waiting. It may have been edited or withdrawn.`);
    await saveDecision(transaction, reviewId, decision);
    return told(reviewId, decision);
  });

export const dismissSuggestion = (db: Db, reviewId: string) =>
  inTransaction(db, (transaction) => settleSuggestion(transaction, reviewId, 'dismissed'));

/** For someone who asks not to be listed. */
export const removePlace = (db: Db, sourceId: string) =>
  inImport(db, async (transaction) => {
    const id = randomUUID();
    const decision: Decision = {
      kind: 'closed',
      entry: await listedEntry(transaction, sourceId),
      changes: {},
    };
    await saveDecision(transaction, id, decision);
    return told(id, decision);
  });

export async function undoDecision(db: Db, id: string) {
  if (await inImport(db, (transaction) => deleteDecision(transaction, id)))
    return 'The decision is taken back.';
  throw new SetupError(`There is no decision ${id}.`);
}
