export const rideTables: string[] = [];
