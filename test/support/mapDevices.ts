import { createElement } from 'react';

const host = (testID) =>
  function Host(props) {
    return createElement('View', { ...props, testID });
  };

/** Draws nothing, and keeps what it is given as props for a test to read. */
export const testMapDevices = (_phone) => ({
  map: { Surface: host('map'), Stroke: host('map-stroke'), Pin: host('map-pin') },
});
