import type { Controls } from '../standIns';

export interface SectionProps {
  controls: Controls;
}

/** Where the dev server's own stand-ins (mail, push) answer. */
export const TOOLS_URL = `http://localhost:${process.env.EXPO_PUBLIC_TOOLS_PORT}`;
