export const historyCollections = {};
