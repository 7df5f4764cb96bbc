import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/account/useAccount';
import { useAction } from '../../hooks/useAction';
import { Button, Card, Notice, Text } from '../kit';

export function ExportCard() {
  const { t } = useTranslation('account');
  const { run, busy, error } = useAction(useAccount().exportData);
  return (
    <Card className="gap-3">
      <Text variant="value" role="heading">
        {t('export.title')}
      </Text>
      <Text color="subtle">{t('export.body')}</Text>
      <Notice message={error} />
      <Button icon="download-outline" label={t('export.action')} busy={busy} onPress={run} />
    </Card>
  );
}
