import { fold } from '@licol/domain/common/text';
import type { Day } from '@licol/domain/common/time';
import { termsFormSchema, type HorseMember } from '@licol/domain/sharing/member';
import type { Role } from '@licol/domain/sharing/roles';
import { sortBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../utils/dotted';
import { useHorseName } from '../care/useHorses';
import { useAction } from '../useAction';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';
import { useToday } from '../useNow';
import { useRecordsWhere } from '../useRecords';
import { useStores } from '../useStores';

export const useMembers = (horseId: string) =>
  sortBy(useRecordsWhere('horseMembers', 'horseId', horseId), [({ displayName }) => fold(displayName)]);

/** Words a role and its last day. */
export function useTermsWords() {
  const { t } = useTranslation('sharing');
  const format = useFormat();
  return ({ role, lastDay }: { role: Role; lastDay?: Day | null }) =>
    dotted(t(`roles.${role}`), lastDay && t('until', { day: format.day(lastDay) }));
}

export function useMemberForm(member: HorseMember) {
  const navigation = useAppNavigation();
  const { sharing } = useStores();
  return useAppForm({
    schema: termsFormSchema(useToday()),
    defaultValues: { role: member.role, lastDay: member.lastDay ?? '' },
    guarded: false,
    onSubmit: (_terms, edited) => sharing.change(member.id, edited).then(navigation.goBack),
  });
}

/** Removes a member, or leaves if that member is the rider. It asks first. */
export function useEndAccess(member: HorseMember, onEnded: () => void) {
  const { t } = useTranslation('sharing');
  const { sharing, accountId } = useStores();
  const { confirm, done } = useFeedback();
  const names = { name: member.displayName, horse: useHorseName(member.horseId) };
  const way = member.userId === accountId ? 'leave' : 'remove';
  return useAction(async () => {
    const question = {
      title: t(`${way}.title`, names),
      body: t(`${way}.body`, names),
      label: t(`${way}.confirm`),
    };
    if (!(await confirm({ ...question, icon: 'person-remove', destructive: true }))) return;
    await sharing.end(member.id);
    onEnded();
    done(t(`${way}.done`, names));
  });
}
