import { CallForHelpScreen } from '../screens/safety/CallForHelpScreen';
import { EmergencyContactFormScreen } from '../screens/safety/EmergencyContactFormScreen';
import { EmergencyContactsScreen } from '../screens/safety/EmergencyContactsScreen';
import { InvitationScreen } from '../screens/safety/InvitationScreen';
import { LiveShareScreen } from '../screens/safety/LiveShareScreen';
import type { ScreenTable } from './screenTable';
import type { SafetyParams } from './safetyParams';

export const safetyScreens: ScreenTable<SafetyParams> = {
  CallForHelp: { screen: CallForHelpScreen },
  EmergencyContacts: { screen: EmergencyContactsScreen },
  EmergencyContactForm: { screen: EmergencyContactFormScreen },
  Invitation: { screen: InvitationScreen, link: 'invitations/:token' },
  LiveShare: { screen: LiveShareScreen },
};
