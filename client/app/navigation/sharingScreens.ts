import { ActivityScreen } from '../screens/sharing/ActivityScreen';
import { CareLinkFormScreen } from '../screens/sharing/CareLinkFormScreen';
import { CareLinkScreen } from '../screens/sharing/CareLinkScreen';
import { HandOverScreen } from '../screens/sharing/HandOverScreen';
import { HorseRemindersScreen } from '../screens/sharing/HorseRemindersScreen';
import { InviteScreen } from '../screens/sharing/InviteScreen';
import { MemberScreen } from '../screens/sharing/MemberScreen';
import { PeopleScreen } from '../screens/sharing/PeopleScreen';
import type { ScreenTable } from './screenTable';
import type { SharingParams } from './sharingParams';

export const sharingScreens: ScreenTable<SharingParams> = {
  Activity: { screen: ActivityScreen },
  CareLink: { screen: CareLinkScreen },
  CareLinkForm: { screen: CareLinkFormScreen },
  HandOver: { screen: HandOverScreen },
  HorseReminders: { screen: HorseRemindersScreen },
  Invite: { screen: InviteScreen },
  Member: { screen: MemberScreen },
  People: { screen: PeopleScreen },
};
