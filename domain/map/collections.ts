export const mapCollections = {};
