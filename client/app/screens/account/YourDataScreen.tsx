import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExportCard } from '../../../components/account/ExportCard';
import { Card, IconTile, Screen, Text } from '../../../components/kit';
import { useUser } from '../../../hooks/useStores';

const TOPICS = [
  ['account', 'person-outline'],
  ['horses', 'horse-variant'],
  ['position', 'location-outline'],
  ['safety', 'medkit-outline'],
  ['shared', 'people-outline'],
  ['phone', 'phone-portrait-outline'],
] as const;

export function YourDataScreen() {
  const { t } = useTranslation('account');
  const user = useUser();
  return (
    <Screen title={t('stored.title')}>
      <Text color="subtle">{t('stored.intro')}</Text>
      {user && <ExportCard />}
      {TOPICS.map(([topic, icon]) => (
        <Card key={topic} className="gap-2">
          <View className="flex-row items-center gap-3">
            <IconTile name={icon} />
            <Text variant="value" role="heading" className="flex-1">
              {t(`stored.${topic}.title`)}
            </Text>
          </View>
          <Text color="subtle">{t(`stored.${topic}.body`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
