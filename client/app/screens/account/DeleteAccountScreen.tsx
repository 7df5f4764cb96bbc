import { useTranslation } from 'react-i18next';
import { ExportCard } from '../../../components/account/ExportCard';
import { Button, Card, IconTile, Notice, Screen, Text } from '../../../components/kit';
import { HandOverOffer } from '../../../components/sharing/HandOverOffer';
import { useAccount } from '../../../hooks/account/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useFeedback } from '../../../hooks/useFeedback';

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const { deleteAccount } = useAccount();
  const { confirmDeletion, done } = useFeedback();
  const deletion = useAction(async () => {
    const question = {
      title: t('deletion.question'),
      body: t('deletion.final'),
      label: t('deletion.confirm'),
    };
    if (!(await confirmDeletion(question))) return;
    await deleteAccount();
    done(t('deletion.done'));
  });
  const footer = (
    <>
      <Notice message={deletion.error} />
      <Button
        variant="destructive"
        label={t('deletion.action')}
        busy={deletion.busy}
        onPress={deletion.run}
      />
    </>
  );
  return (
    <Screen title={t('deletion.title')} footer={footer}>
      <Card className="gap-3">
        <IconTile name="trash-outline" tone="danger" />
        <Text variant="title" role="heading">
          {t('deletion.heading')}
        </Text>
        <Text color="subtle">{t('deletion.body')}</Text>
      </Card>
      <HandOverOffer />
      <ExportCard />
    </Screen>
  );
}
