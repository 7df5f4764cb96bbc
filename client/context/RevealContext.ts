import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the page back up to a view that has left the screen. */
export const RevealContext = createContext<((view: View) => void) | null>(null);
