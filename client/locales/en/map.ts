export const map = {
  osmCredit: '© OpenStreetMap contributors',
  noMap: 'This build has no Google Maps key, which Android needs to draw a map. Everything else works.',
  you: 'Your position',
  sheet: { grow: 'Show more', shrink: 'Show the map' },
};
