import type { ContactStatus } from '@licol/domain/safety/notice';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Text, type IconName, type Tone } from '../kit';

const LOOKS: Record<ContactStatus, { tone: Tone; icon: IconName }> = {
  delivered: { tone: 'success', icon: 'checkmark-done' },
  emailed: { tone: 'success', icon: 'mail' },
  composerOpened: { tone: 'warning', icon: 'chatbubble' },
  waiting: { tone: 'neutral', icon: 'time' },
  retrying: { tone: 'warning', icon: 'refresh' },
  failed: { tone: 'danger', icon: 'close-circle' },
};

export function ContactStatusRow({
  name,
  status,
  onDark,
}: {
  name: string;
  status: ContactStatus;
  onDark?: boolean;
}) {
  const { t } = useTranslation('safety');
  return (
    <View
      accessible
      className={`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 border-t pt-3 ${onDark ? 'border-edge' : 'border-hairline'}`}
    >
      <Text variant="strong" color={onDark ? 'white' : 'ink'} className="shrink">
        {name}
      </Text>
      <Badge {...LOOKS[status]} label={t(`status.${status}`)} />
    </View>
  );
}
