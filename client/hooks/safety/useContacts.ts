import { SECOND } from '@licol/domain/common/time';
import type { ContactLink, EmergencyContact } from '@licol/domain/safety/contact';
import { useQuery } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../useFeedback';
import { useRecords } from '../useRecords';
import { useStores } from '../useStores';

export const useContacts = (): EmergencyContact[] =>
  sortBy(useRecords('emergencyContacts'), ['createdAt', 'id']);

/** Asked again while it is on screen, since the rider may be waiting for an invitation to be accepted. */
export function useContactLinks() {
  const { contactLinks } = useStores();
  return useQuery({ ...contactLinks.query, refetchInterval: 5 * SECOND }).data;
}

/** Asks first, in the words of the rider's side of the link or of the contact's. */
export function useUnlink(side: 'unlink' | 'withdraw') {
  const { t } = useTranslation('safety');
  const { contactLinks } = useStores();
  const { confirm, failed } = useFeedback();
  return async ({ contactId, displayName: name }: ContactLink) => {
    const question = {
      title: t(`${side}.title`, { name }),
      body: t(`${side}.body`),
      label: t(`${side}.action`),
    };
    if (await confirm({ ...question, icon: 'unlink', destructive: true }))
      await contactLinks.unlink(contactId).catch(failed);
  };
}
