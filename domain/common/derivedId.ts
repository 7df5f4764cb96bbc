import { parse, v5 } from 'uuid';

const NAMESPACE = parse('6f1d3c52-8a47-4b0e-9d25-c7e41b9a03f8');

/** The same id on every phone, for a record that two of them may create at once. */
export const derivedId = (...parts: string[]): string => v5(parts.join(' '), NAMESPACE);
