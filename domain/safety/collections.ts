import { defineCollection } from '../records/collection';
import { contactSchema, MAX_CONTACTS } from './contact';

export const safetyCollections = {
  emergencyContacts: defineCollection({ schema: contactSchema(), limit: MAX_CONTACTS }),
};
