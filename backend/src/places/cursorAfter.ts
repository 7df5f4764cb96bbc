import { MAX_NEARBY } from '@licol/domain/places/queries';

export const cursorAfter = (end: number, hasMore: boolean) =>
  hasMore && end < MAX_NEARBY ? String(end) : null;
