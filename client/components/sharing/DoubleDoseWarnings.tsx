import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { usePhoneLink, usePractitioners } from '../../hooks/care/usePractitioners';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecords } from '../../hooks/useRecords';
import { useStores } from '../../hooks/useStores';
import type { ToldDoubleDose } from '../../stores/health/doubleDoses';
import { Button, Icon, Text } from '../kit';

/** For one horse or all. Each stays until the rider has read it. */
export function DoubleDoseWarnings({ horseId }: { horseId?: string }) {
  const { doubleDoses } = useStores();
  const { read } = useStore(doubleDoses.memory);
  useRecords('doses');
  return doubleDoses
    .recent()
    .filter((double) => !read.includes(double.key) && (!horseId || double.horseId === horseId))
    .map((double) => <DoubleDoseWarning key={double.key} double={double} />);
}

function DoubleDoseWarning({ double: { key, title, body, horseId } }: { double: ToldDoubleDose }) {
  const { t } = useTranslation('sharing');
  const { doubleDoses } = useStores();
  const { failed } = useFeedback();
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
        <Button
          small
          variant="quiet"
          label={t('doubleDose.read')}
          onPress={() => doubleDoses.markRead(key).catch(failed)}
          className="grow"
        />
      </View>
    </View>
  );
}
