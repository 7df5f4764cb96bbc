import sharp from 'sharp';

/** A sample photo as a camera saves it: large, lying on its side, and saying where it was taken. */
export const sidewaysPhoto = () =>
  sharp({ create: { width: 3000, height: 1500, channels: 3, background: 'sienna' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 44/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
