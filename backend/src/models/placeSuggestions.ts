import type { Place } from '@licol/domain/places/place';
import type { SuggestionFields, SuggestionOutcome } from '@licol/domain/places/suggestion';
import { row, rows, type Queryable } from '../config/db';
import type { Decision } from '../places/mergeEntries';
import { mergeAround } from './placeMerge';
import { logChanges } from './recordChanges';

export type WaitingSuggestion = SuggestionFields & { id: string; reviewId: string; author: string };

/** Oldest first: all of them, or the one with this id. */
export const waitingSuggestions = (db: Queryable, reviewId?: string) =>
  rows<WaitingSuggestion>(
    db,
    `SELECT suggestion.id, review_id AS "reviewId", display_name AS author, kind, place_id AS "placeId", category, name,
       phone, address, town, travels, range_km AS "rangeKm", lat, lng, removes, note
     FROM place_suggestions suggestion JOIN users ON users.id = owner_id
     WHERE outcome IS NULL AND review_id = coalesce($1, review_id) ORDER BY suggestion.created_at`,
    [reviewId],
  );

/** Its author's phones learn the outcome. False when it no longer waits, or has been edited. */
export async function settleSuggestion(transaction: Queryable, reviewId: string, outcome: SuggestionOutcome) {
  const ownerLock =
    'SELECT FROM users WHERE id = (SELECT owner_id FROM place_suggestions WHERE review_id = $1) FOR NO KEY UPDATE';
  await rows(transaction, ownerLock, [reviewId]);
  const settled = await row<{ id: string; ownerId: string }>(
    transaction,
    'UPDATE place_suggestions SET outcome = $2 WHERE review_id = $1 AND outcome IS NULL RETURNING id, owner_id AS "ownerId"',
    [reviewId, outcome],
  );
  if (settled)
    await logChanges({ db: transaction, ownerId: settled.ownerId }, 'placeSuggestions', [settled.id]);
  return !!settled;
}

/** By any of its ids. */
export async function findPlace(db: Queryable, sourceId: string) {
  const found = await row<{ place: Place }>(
    db,
    `SELECT listing::json AS place FROM places
     WHERE source_id = coalesce((SELECT place_id FROM place_aliases WHERE source_id = $1), $1) LIMIT 1`,
    [sourceId],
  );
  return found?.place;
}

async function listAgain(transaction: Queryable, statement: string, values: unknown[]) {
  const changed = await row<{ id: string; cell: number }>(
    transaction,
    `${statement} RETURNING source_id AS id, cell`,
    values,
  );
  if (changed) await mergeAround(transaction, [changed.id], [changed.cell]);
  return !!changed;
}

/** A place that is suggested again replaces its earlier version. */
export const saveDecision = (transaction: Queryable, id: string, { kind, entry, changes }: Decision) =>
  listAgain(
    transaction,
    `WITH earlier AS (DELETE FROM place_decisions WHERE source_id = $3 AND kind = 'new' AND $2 = 'new')
     INSERT INTO place_decisions (id, kind, source_id, cell, entry, changes) VALUES ($1, $2, $3, place_cell($4, $5), $6, $7)`,
    [id, kind, entry.sourceId, entry.lat, entry.lng, entry, changes],
  );

export const deleteDecision = (transaction: Queryable, id: string) =>
  listAgain(transaction, 'DELETE FROM place_decisions WHERE id = $1', [id]);
