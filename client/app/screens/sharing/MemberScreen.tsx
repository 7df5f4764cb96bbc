import { type HorseMember } from '@licol/domain/sharing/member';
import { useTranslation } from 'react-i18next';
import { Button, FormScreen, GoneScreen, NeedsSignalBanner } from '../../../components/kit';
import { TermsFields } from '../../../components/sharing/TermsFields';
import { useHorseName } from '../../../hooks/care/useHorses';
import { useEndAccess, useMemberForm } from '../../../hooks/sharing/useMembers';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRecord } from '../../../hooks/useRecords';

function MemberForm({ member }: { member: HorseMember }) {
  const { t } = useTranslation('sharing');
  const navigation = useAppNavigation();
  const removal = useEndAccess(member, navigation.goBack);
  const form = useMemberForm(member);
  return (
    <FormScreen
      title={member.displayName}
      subtitle={useHorseName(member.horseId)}
      form={{ ...form, error: form.error ?? removal.error }}
    >
      <NeedsSignalBanner />
      <TermsFields control={form.control} />
      <Button
        small
        variant="destructive"
        label={t('remove.action')}
        busy={removal.busy}
        onPress={removal.run}
      />
    </FormScreen>
  );
}

export function MemberScreen({ memberId }: { memberId: string }) {
  const { t } = useTranslation('sharing');
  const member = useRecord('horseMembers', memberId);
  return member ? <MemberForm member={member} /> : <GoneScreen title={t('people.title')} />;
}
