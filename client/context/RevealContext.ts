import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the page to a field in error, or to the first of several. */
export const RevealContext = createContext<((view: View) => void) | null>(null);
