import { accountScreens } from './accountScreens';
import { careScreens } from './careScreens';
import { healthScreens } from './healthScreens';
import { historyScreens } from './historyScreens';
import { mapScreens } from './mapScreens';
import { rideScreens } from './rideScreens';
import { safetyScreens } from './safetyScreens';
import { sharingScreens } from './sharingScreens';

export const screens = {
  ...accountScreens,
  ...careScreens,
  ...healthScreens,
  ...historyScreens,
  ...mapScreens,
  ...rideScreens,
  ...safetyScreens,
  ...sharingScreens,
};
