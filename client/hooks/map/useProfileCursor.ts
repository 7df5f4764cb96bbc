import type { Loop } from '@licol/domain/loops/loop';
import type { ProfilePoint } from '@licol/domain/routing/route';
import { useState } from 'react';

export type ProfileCursor = ReturnType<typeof useProfileCursor>;

/** The point of a route's profile that was last touched. Another route starts with none. */
export function useProfileCursor(route: Loop | null | undefined) {
  const [point, moveTo] = useState<ProfilePoint>();
  return { point: point && route?.profile?.includes(point) ? point : null, moveTo };
}
