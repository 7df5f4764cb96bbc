export const mapTables: string[] = [];
