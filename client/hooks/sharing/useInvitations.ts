import type { InvitationLink } from '@licol/domain/sharing/invitation';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useRecord, useRecordsWhere } from '../useRecords';
import { useStores } from '../useStores';

const QUERY_KEY = ['horseInvitations'];

/** A horse's invitations that nobody has accepted yet. */
export function useOpenInvitations(horseId: string) {
  const { t } = useTranslation('sharing');
  const { sharing } = useStores();
  const { done, failed } = useFeedback();
  const horse = useRecord('horses', horseId);
  const members = useRecordsWhere('horseMembers', 'horseId', horseId);
  const { data = [], error, refetch } = useQuery({ queryKey: QUERY_KEY, queryFn: sharing.invitations });
  // An accepted invitation shows as a change to one of these.
  useEffect(() => void refetch({ cancelRefetch: false }), [horse, members, refetch]);
  return {
    invitations: data.filter(({ horseIds }) => horseIds.includes(horseId)),
    error,
    refetch,
    withdraw: useAction((id: string) =>
      sharing
        .withdraw(id)
        .then(() => done(t('invite.withdrawn')), failed)
        .then(() => refetch()),
    ).run,
  };
}

/** Holds the link that a form has just made, since the server never gives it again. */
export function useIssuedLink() {
  const { queries } = useStores();
  const [link, setLink] = useState<InvitationLink>();
  function show(issued: InvitationLink) {
    setLink(issued);
    void queries.invalidateQueries({ queryKey: QUERY_KEY });
  }
  return [link, show] as const;
}

export function useAcceptHorses(token: string) {
  const { t } = useTranslation('sharing');
  const navigation = useAppNavigation();
  const { sharing } = useStores();
  const { done } = useFeedback();
  return useAction(async () => {
    const [horseId, ...others] = await sharing.accept(token);
    if (horseId && others.length === 0) navigation.replace('HorseDetail', { horseId });
    else navigation.popTo('Home', { screen: 'Horses' });
    done(t('accept.done'));
  });
}
