export const safetyTables: string[] = [];
