export const SAMPLE_USER = {
  id: crypto.randomUUID(),
  email: 'rider@sample.example',
  displayName: 'Sample rider',
  language: 'en',
  currency: 'EUR',
  photoUrl: null,
  homeLat: null,
  homeLng: null,
  createdAt: '2027-01-01T00:00:00.000Z',
};
