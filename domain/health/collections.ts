export const healthCollections = {};
