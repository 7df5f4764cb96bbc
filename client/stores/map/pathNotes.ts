import { haversineM, type LatLng } from '@licol/domain/common/geo';
import { dayOf, MINUTE } from '@licol/domain/common/time';
import { SHARED_NOTES_RADIUS_M, type NoteVote, type SharedNote } from '@licol/domain/map/pathNote';
import type { AvoidedPath } from '@licol/domain/map/steering';
import type { InputOf } from '@licol/domain/records/collections';
import { uniqBy } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';
import type { MapApi } from '../../api/map';
import type { Core } from '../core';

const MOST_KEPT = 1500;

type Draft = Omit<InputOf<'pathNotes'>, 'seenOn'>;
export type PathNotes = Awaited<ReturnType<typeof createPathNotes>>;

/** The rider's notes and avoided paths, and the notes that others share, which are kept for when there is no signal. */
export async function createPathNotes(
  { records, saved, devices: { clock }, ownerKey }: Pick<Core, 'records' | 'saved' | 'devices' | 'ownerKey'>,
  api: MapApi,
) {
  const shared = await saved.store('map.sharedNotes', { notes: [] as SharedNote[] });
  const today = () => dayOf(clock.now(), clock.zone());

  async function fetchAround(centre: LatLng) {
    const { items } = await api.sharedNotes(centre);
    await shared.save(({ notes }) => {
      const elsewhere = notes.filter((note) => haversineM(centre, note) > SHARED_NOTES_RADIUS_M);
      return { notes: uniqBy([...items, ...elsewhere], ({ id }) => id).slice(0, MOST_KEPT) };
    });
    return null;
  }

  return {
    shared,
    /** Brings `shared` up to date for 13 km around a point. The server is told it to a tenth of a degree. */
    sharedQuery({ lat, lng }: LatLng) {
      const centre = { lat: round(lat, 1), lng: round(lng, 1) };
      return {
        queryKey: ['map', 'notes', centre],
        queryFn: () => fetchAround(centre),
        staleTime: 10 * MINUTE,
        gcTime: 10 * MINUTE,
      };
    },
    /** This and the next ones return their undo. */
    add: (draft: Draft) =>
      records.saveUndoable((batch) => batch.create('pathNotes', { ...draft, seenOn: today() })),
    remove: (id: string) => records.saveUndoable((batch) => batch.remove('pathNotes', id)),
    vote(noteId: string, verdict: NoteVote['verdict']) {
      const id = records.derivedId('noteVotes', 'vote', ownerKey, noteId);
      return records.saveUndoable((batch) =>
        batch.create('noteVotes', { noteId, verdict, day: today() }, id),
      );
    },
    avoid: (path: AvoidedPath) => records.saveUndoable((batch) => batch.create('avoidedPaths', path)),
    stopAvoiding: (ids: string[]) =>
      records.saveUndoable((batch) => ids.forEach((id) => batch.remove('avoidedPaths', id))),
    change: (id: string, changes: Partial<Draft>) => records.update('pathNotes', id, changes),
    markSeen: (id: string) => records.update('pathNotes', id, { seenOn: today() }),
  };
}
