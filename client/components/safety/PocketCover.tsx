import { SECOND } from '@licol/domain/common/time';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFallWatchStatus } from '../../hooks/safety/useFallWatch';
import { Icon, Text } from '../kit';
import { Cover } from './Cover';

/** Black, so that a screen that has to stay on draws little power, and deaf to all but one long press. */
export function PocketCover({ hidesCard, onUnlock }: { hidesCard: boolean; onUnlock(): void }) {
  const { t } = useTranslation('safety');
  const status = useFallWatchStatus();
  const color = status === 'paused' ? 'brand' : 'faint';

  return (
    <Cover label={t('pocket.title')} className="items-center justify-evenly bg-black px-8">
      <StatusBar hidden />
      <View className="max-w-[420px] items-center gap-3">
        <Icon name={status === 'watching' ? 'shield-checkmark' : 'shield-outline'} size={56} color={color} />
        <Text variant="label" color="faint">
          {t('watch.label')}
        </Text>
        <Text variant="title" color={color} className="text-center">
          {t(`watch.status.${status}`)}
        </Text>
        <Text color="faint" className="text-center">
          {t('pocket.body')}
        </Text>
        {hidesCard && (
          <Text variant="value" color="brand" role="alert" className="pt-3 text-center">
            {t('pocket.hidesCard')}
          </Text>
        )}
      </View>
      <View className="items-center gap-3">
        <Pressable
          role="button"
          aria-label={t('pocket.unlock')}
          delayLongPress={SECOND}
          onLongPress={onUnlock}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={onUnlock}
          className="h-20 w-20 items-center justify-center rounded-full border-2 border-subtle active:border-brand active:bg-body"
        >
          <Icon name="lock-closed" size={30} color="faint" />
        </Pressable>
        <Text aria-hidden variant="label" color="faint" className="text-center">
          {t('pocket.unlock')}
        </Text>
      </View>
    </Cover>
  );
}
