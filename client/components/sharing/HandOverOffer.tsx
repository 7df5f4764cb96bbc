import { useTranslation } from 'react-i18next';
import { useHorses } from '../../hooks/care/useHorses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Section, SettingsRow, Text } from '../kit';

/** Before an account is deleted with its horses. */
export function HandOverOffer() {
  const { t } = useTranslation('sharing');
  const { navigate } = useAppNavigation();
  const { horses } = useHorses('own');
  if (horses.length === 0) return null;
  return (
    <Section title={t('handOver.firstTitle')}>
      <Text color="subtle">{t('handOver.firstBody')}</Text>
      {horses.map(({ id, name }) => (
        <SettingsRow
          key={id}
          icon="swap-horizontal"
          label={t('handOver.action', { horse: name })}
          onPress={() => navigate('HandOver', { horseId: id })}
        />
      ))}
    </Section>
  );
}
