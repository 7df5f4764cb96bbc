export const AT = '2027-01-05T09:00:00.000Z';
export const DAY = '2027-01-05';
