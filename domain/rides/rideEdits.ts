import { sortBy } from 'es-toolkit/array';
import type { Ride, RideComment, RideDetails, RidePhoto, RideSummary } from './ride';
import type { Line } from './track';

/** A write that waits in the phone's queue. `fields` is what the rider typed. */
export type RideEdit = { rideId: string } & (
  | { action: 'create'; fields: RideDetails; segments: Line[]; ride: Ride }
  | { action: 'update'; fields: Partial<RideDetails> }
  | { action: 'delete' }
  | { action: 'putPhoto'; fields: RidePhoto }
  | { action: 'deletePhoto'; photoId: string }
  | { action: 'like'; liked: boolean }
  | { action: 'comment'; fields: { body: string }; comment: RideComment }
  | { action: 'deleteComment'; commentId: string }
);

type AnyRide = RideSummary & { photos?: RidePhoto[] };

const withPhoto = (photos: RidePhoto[], photo: RidePhoto) =>
  sortBy([...photos.filter(({ id }) => id !== photo.id), photo], ['takenAt', 'id']);

function changesOf(ride: AnyRide, edit: RideEdit): Partial<Ride> | undefined {
  const showing = (photos?: RidePhoto[]) => photos && { photos, coverMediaId: photos[0]?.mediaId ?? null };
  switch (edit.action) {
    case 'update':
      return edit.fields;
    case 'putPhoto':
      return showing(ride.photos && withPhoto(ride.photos, edit.fields));
    case 'deletePhoto':
      return showing(ride.photos?.filter(({ id }) => id !== edit.photoId));
    case 'like':
      return { liked: edit.liked, likeCount: ride.likeCount + Number(edit.liked) - Number(ride.liked) };
    case 'comment':
      return { commentCount: ride.commentCount + 1 };
    case 'deleteComment':
      return { commentCount: Math.max(0, ride.commentCount - 1) };
  }
}

/** The listed rides as they will be once the edit is through. */
export function editRides<Listed extends AnyRide>(rides: Listed[], edit: RideEdit): Listed[] {
  if (edit.action === 'delete') return rides.filter(({ id }) => id !== edit.rideId);
  return rides.map((ride) => (ride.id === edit.rideId ? { ...ride, ...changesOf(ride, edit) } : ride));
}

/** The same for the rider's own list, which a new ride joins. */
export const editOwnRides = (rides: Ride[], edit: RideEdit) =>
  edit.action === 'create'
    ? [...rides.filter(({ id }) => id !== edit.rideId), edit.ride]
    : editRides(rides, edit);

/** One ride's comments, newest first. */
export function editComments(comments: RideComment[], edit: RideEdit): RideComment[] {
  if (edit.action === 'comment')
    return [edit.comment, ...comments.filter(({ id }) => id !== edit.comment.id)];
  if (edit.action !== 'deleteComment') return comments;
  return comments.map((each) => (each.id === edit.commentId ? { ...each, body: null, deleted: true } : each));
}

export const makesPrivate = (edit: RideEdit) =>
  edit.action === 'update' && edit.fields.visibility === 'private';

/** Whether the last word of these edits to one ride is that nobody else may see it. */
export function withdraws(edits: RideEdit[]) {
  const last = edits.findLast(
    (edit) => edit.action === 'delete' || (edit.action === 'update' && edit.fields.visibility),
  );
  return !!last && (last.action === 'delete' || makesPrivate(last));
}

/** What to send for an edit, so that nothing is published that the ride's `later` edits take back. */
export function foldLaterEdits(edit: RideEdit, later: RideEdit[]): RideEdit[] {
  if (edit.action !== 'create' && edit.action !== 'update' && edit.action !== 'putPhoto') return [edit];
  if (later.some(({ action }) => action === 'delete')) return [];
  const hidden = withdraws(later) && { visibility: 'private' as const };
  if (edit.action === 'putPhoto') {
    if (later.some((each) => each.action === 'deletePhoto' && each.photoId === edit.fields.id)) return [];
    return hidden ? [{ action: 'update', rideId: edit.rideId, fields: hidden }, edit] : [edit];
  }
  if (edit.action === 'update') return [{ ...edit, fields: { ...edit.fields, ...hidden } }];
  return [{ ...edit, fields: { ...edit.fields, ...hidden }, ride: { ...edit.ride, ...hidden } }];
}
