export type SafetyParams = {
  CallForHelp: undefined;
  EmergencyContacts: undefined;
  EmergencyContactForm: { contactId?: string };
  Invitation: { token: string };
  LiveShare: undefined;
};
