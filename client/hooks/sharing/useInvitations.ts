import { someHorses } from '@licol/domain/health/yardSheet';
import type { HandOverChoices, InvitationLink } from '@licol/domain/sharing/invitation';
import { termsFormSchema } from '@licol/domain/sharing/member';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../useAction';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useToday } from '../useNow';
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
function useIssuedLink() {
  const { queries } = useStores();
  const [link, setLink] = useState<InvitationLink>();
  function show(issued: InvitationLink) {
    setLink(issued);
    void queries.invalidateQueries({ queryKey: QUERY_KEY });
  }
  return [link, show] as const;
}

export function useInviteForm(horseId: string) {
  const { sharing } = useStores();
  const [link, showLink] = useIssuedLink();
  const form = useAppForm({
    schema: termsFormSchema(useToday()).extend({ horseIds: someHorses }),
    defaultValues: { horseIds: [horseId], role: 'carer', lastDay: '' },
    guarded: false,
    onSubmit: ({ horseIds, ...terms }) => sharing.invite(horseIds, terms).then(showLink),
  });
  return { form, link };
}

export function useHandOver(horseId: string, choices: Partial<HandOverChoices>) {
  const { sharing } = useStores();
  const [link, showLink] = useIssuedLink();
  const { run: submit, ...state } = useAction(() => sharing.offerHorse(horseId, choices).then(showLink));
  return { form: { ...state, submit }, link };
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
