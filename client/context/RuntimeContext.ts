import { createContext } from 'react';
import type { Runtime } from '../stores/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);
