import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLinkSending, useLiveShare } from '../../hooks/safety/useLiveShare';
import { useFormat } from '../../hooks/useFormat';
import type { Share } from '../../stores/safety/liveShare';
import { Badge, Button, Notice, Text } from '../kit';

export function LinkCard({ share }: { share: Share }) {
  const { t } = useTranslation('safety');
  const format = useFormat();
  const { progress, isLive, isHeld } = useLiveShare();
  const { toAnyone } = useLinkSending(share);

  return (
    <View className="gap-3 rounded-[32px] bg-ink p-5">
      {isLive ? (
        <Badge tone="danger" icon="radio" label={t('share.live')} />
      ) : (
        <Badge icon="time" label={t('status.waiting')} />
      )}
      <Text variant="title" color="white">
        {progress}
      </Text>
      <View className="rounded-2xl bg-body p-3">
        <Text selectable variant="caption" color="brand">
          {share.url}
        </Text>
      </View>
      <Button variant="gold" icon="share-social" label={t('share.shareLink')} onPress={toAnyone.run} />
      <Notice message={toAnyone.error} />
      <Text variant="caption" color="faint">
        {isHeld ? t('share.heldTerms') : t('share.terms', { time: format.time(share.endsAt) })}
      </Text>
    </View>
  );
}
