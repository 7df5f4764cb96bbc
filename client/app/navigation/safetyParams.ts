export type SafetyParams = {
  EmergencyContacts: undefined;
  EmergencyContactForm: { contactId?: string };
  Invitation: { token: string };
  LiveShare: undefined;
};
