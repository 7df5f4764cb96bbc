import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ConfirmEmailCard } from '../../../components/account/ConfirmEmailCard';
import { PreferencesCard } from '../../../components/account/PreferencesCard';
import { CalendarLinkRow } from '../../../components/history/CalendarLinkRow';
import {
  Avatar,
  Button,
  Card,
  Column,
  HeroHeader,
  HeroScreen,
  IconButton,
  OfflineBanner,
  Section,
  SettingsRow,
  Text,
} from '../../../components/kit';
import { useSignOut } from '../../../hooks/account/useSignOut';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useUser } from '../../../hooks/useStores';

const ICONS = {
  EmergencyContacts: 'medkit-outline',
  NotificationSettings: 'notifications-outline',
  MyRides: 'trail-sign-outline',
  Practitioners: 'people-outline',
  SavedPlaces: 'home-outline',
  BlockedRiders: 'ban-outline',
  ChangePassword: 'key-outline',
  YourData: 'shield-checkmark-outline',
  FailureLog: 'bug-outline',
  DataCredits: 'library-outline',
} as const;

export function ProfileScreen() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const user = useUser();
  const signOut = useSignOut();
  const rowTo = (screen: keyof typeof ICONS) => (
    <SettingsRow
      icon={ICONS[screen]}
      label={t(`rows.${screen}`)}
      onPress={() => navigation.navigate(screen)}
    />
  );

  return (
    <HeroScreen>
      <ScrollView keyboardShouldPersistTaps="handled" automaticallyAdjustKeyboardInsets>
        <HeroHeader greeting="Licol" name={t('profile.title')}>
          {user ? (
            <Card className="flex-row items-center gap-3">
              <Avatar name={user.displayName} photoUrl={user.photoUrl} />
              <View className="flex-1">
                <Text variant="title" numberOfLines={2}>
                  {user.displayName}
                </Text>
                <Text variant="caption" numberOfLines={1}>
                  {user.email}
                </Text>
              </View>
              <IconButton
                icon="pencil"
                label={t('profile.edit')}
                onPress={() => navigation.navigate('EditProfile')}
              />
            </Card>
          ) : (
            <Card className="gap-3">
              <Text color="subtle">{t('profile.guest')}</Text>
              <Button label={t('welcome.signInAction')} onPress={() => navigation.navigate('Welcome')} />
            </Card>
          )}
        </HeroHeader>
        <Column className="gap-3 pb-6 pt-3">
          <OfflineBanner />
          <ConfirmEmailCard />
          {user && (
            <Section title={t('profile.riding')}>
              {rowTo('EmergencyContacts')}
              {rowTo('NotificationSettings')}
              <CalendarLinkRow />
              {rowTo('MyRides')}
              {rowTo('Practitioners')}
              {rowTo('SavedPlaces')}
            </Section>
          )}
          <Section title={t('profile.preferences')}>
            <PreferencesCard />
          </Section>
          <Section title={t(user ? 'profile.account' : 'profile.about')}>
            {user?.hasPassword && rowTo('ChangePassword')}
            {user && rowTo('BlockedRiders')}
            {rowTo('YourData')}
            {rowTo('DataCredits')}
            {rowTo('FailureLog')}
            {user && (
              <>
                <SettingsRow icon="log-out-outline" label={t('signOut.action')} onPress={signOut} />
                <SettingsRow
                  icon="trash-outline"
                  tone="danger"
                  label={t('deletion.title')}
                  onPress={() => navigation.navigate('DeleteAccount')}
                />
              </>
            )}
          </Section>
        </Column>
      </ScrollView>
    </HeroScreen>
  );
}
