import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePhoneLink, usePractitioners } from '../../hooks/care/usePractitioners';
import { useDoubleDoses } from '../../hooks/sharing/useDoubleDoses';
import type { ToldDoubleDose } from '../../stores/health/doubleDoses';
import { Button, Icon, Text } from '../kit';

/** For one horse or all. Each stays until the rider has read it. */
export function DoubleDoseWarnings({ horseId }: { horseId?: string }) {
  const { unread, markRead } = useDoubleDoses(horseId);
  return unread.map((double) => (
    <DoubleDoseWarning key={double.key} double={double} onRead={() => markRead(double.key)} />
  ));
}

function DoubleDoseWarning({ double, onRead }: { double: ToldDoubleDose; onRead(): unknown }) {
  const { t } = useTranslation('sharing');
  const { title, body, horseId } = double;
  const phoneLink = usePhoneLink();
  const phone = usePractitioners().usualFor([horseId!], 'vet')?.phone;
  return (
    <View className="gap-3 rounded-3xl border border-danger bg-danger-tint p-4">
      <View className="flex-row items-center gap-2">
        <Icon name="alert-circle" size={26} color="danger" />
        <Text variant="value" color="danger" role="alert" className="flex-1">
          {title}
        </Text>
      </View>
      <Text>{body}</Text>
      <View className="flex-row flex-wrap gap-2">
        {!!phone && (
          <Button
            small
            icon="call"
            label={t('doubleDose.callVet')}
            onPress={() => phoneLink('tel', phone)}
            className="grow"
          />
        )}
        <Button small variant="quiet" label={t('doubleDose.read')} onPress={onRead} className="grow" />
      </View>
    </View>
  );
}
