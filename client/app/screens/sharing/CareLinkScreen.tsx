import { useTranslation } from 'react-i18next';
import { Button, GoneScreen, Notice, Screen } from '../../../components/kit';
import { LinkToSend } from '../../../components/sharing/LinkToSend';
import { useCareWords } from '../../../hooks/care/useCareWords';
import { useTreatmentWords } from '../../../hooks/health/useTreatments';
import { useCareLinks, useWithdrawCareLink } from '../../../hooks/sharing/useCareLinks';
import { useOpenLink } from '../../../hooks/useOpenLink';

export function CareLinkScreen({ linkId }: { linkId: string }) {
  const { t } = useTranslation('sharing');
  const openLink = useOpenLink();
  const words = useCareWords();
  const { days } = useTreatmentWords();
  const link = useCareLinks().data?.find(({ id }) => id === linkId);
  const withdrawal = useWithdrawCareLink(linkId);
  if (!link) return <GoneScreen title={t('link.title')} />;

  const terms = { horses: words.horses(link.horseIds), days: days(link) };
  return (
    <Screen
      title={t('link.title')}
      subtitle={terms.horses}
      footer={!!withdrawal.error && <Notice message={withdrawal.error} />}
    >
      <LinkToSend
        url={link.url}
        title={link.name}
        message={t('link.message', terms)}
        terms={t('link.terms', terms)}
      />
      <Button
        small
        variant="quiet"
        icon="open-outline"
        label={t('link.open')}
        onPress={() => openLink(link.url)}
      />
      <Button
        small
        variant="destructive"
        label={t('link.withdraw')}
        busy={withdrawal.busy}
        onPress={withdrawal.run}
      />
    </Screen>
  );
}
