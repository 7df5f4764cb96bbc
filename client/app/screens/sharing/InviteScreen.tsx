import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, NeedsSignalBanner, Screen } from '../../../components/kit';
import { LinkToSend } from '../../../components/sharing/LinkToSend';
import { OwnHorsesField } from '../../../components/sharing/OwnHorsesField';
import { TermsFields } from '../../../components/sharing/TermsFields';
import { useCareWords } from '../../../hooks/care/useCareWords';
import { useInviteForm } from '../../../hooks/sharing/useInvitations';
import { useTermsWords } from '../../../hooks/sharing/useMembers';
import { useFormat } from '../../../hooks/useFormat';

export function InviteScreen({ horseId }: { horseId: string }) {
  const { t } = useTranslation('sharing');
  const format = useFormat();
  const words = useCareWords();
  const termsWords = useTermsWords();
  const { form, link } = useInviteForm(horseId);
  const { control } = form;
  const [horseIds, role, lastDay] = useWatch({ control, name: ['horseIds', 'role', 'lastDay'] });
  const horses = words.horses(horseIds);

  return link ? (
    <Screen title={t('invite.title')} subtitle={horses}>
      <LinkToSend
        url={link.url}
        title={termsWords({ role, lastDay })}
        message={t('invite.message', { horses })}
        terms={t('send.once', { day: format.date(link.expiresAt) })}
      />
    </Screen>
  ) : (
    <FormScreen title={t('invite.title')} subtitle={horses} form={form} submitLabel={t('invite.create')}>
      <NeedsSignalBanner />
      <OwnHorsesField control={control} />
      <TermsFields control={control} />
    </FormScreen>
  );
}
