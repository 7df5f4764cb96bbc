import { useStore } from 'zustand';
import { useStores } from '../useStores';

export const useDefaultLeadMinutes = () =>
  useStore(useStores().reminderSettings, ({ leadMinutes }) => leadMinutes);
