import { useState } from 'react';

const FIRST_SHOWN = 200;

/** A list lays out every row that it is given, so thousands are handed over as the rider scrolls. */
export function useShownCount(total: number) {
  const [shown, setShown] = useState(FIRST_SHOWN);
  return { shown, showMore: () => shown < total && setShown(2 * shown) };
}
