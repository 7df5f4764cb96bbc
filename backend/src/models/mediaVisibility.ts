import type { Queryable } from '../config/db';
import type { Media } from './media';

export async function maySeeMedia(_db: Queryable, viewerId: string | null, media: Media): Promise<boolean> {
  return media.ownerId === viewerId;
}
