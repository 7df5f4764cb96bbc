import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RefusedChange } from '../../hooks/account/useRefusedChanges';
import { useAction } from '../../hooks/useAction';
import { Button, Card, IconTile, Notice, Text } from '../kit';

const LOOKS = {
  refused: { icon: 'close-circle-outline', tone: 'danger' },
  stuck: { icon: 'cloud-upload-outline', tone: 'warning' },
  lost: { icon: 'phone-portrait-outline', tone: 'warning' },
} as const;

export function RefusedChangeCard({ change }: { change: RefusedChange }) {
  const { t } = useTranslation(['account', 'common']);
  const { cause, title, detail, reason, lines, dismiss, insist } = change;
  const { icon, tone } = LOOKS[cause];
  const insisting = useAction(() => insist?.());
  const isLost = cause === 'lost';

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile name={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="value" role="heading">
            {title}
          </Text>
          {!!detail && <Text variant="caption">{detail}</Text>}
        </View>
      </View>
      <Notice tone={tone} message={reason} />
      {lines.length > 0 && <Text variant="label">{t('changes.typed')}</Text>}
      {lines.map(({ field, label, value, kept }) => (
        <View key={field}>
          <Text variant="caption">{label}</Text>
          <Text selectable variant="strong" color="ink">
            {value}
          </Text>
          {!!kept && <Text color="subtle">{t('changes.kept', { value: kept })}</Text>}
        </View>
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          variant={isLost ? 'quiet' : 'destructive'}
          label={t(isLost ? 'common:ok' : 'changes.discard')}
          onPress={dismiss}
          className="grow"
        />
        {insist && (
          <Button
            small
            label={t(isLost ? 'changes.useMine' : 'common:retry')}
            busy={insisting.busy}
            onPress={insisting.run}
            className="grow"
          />
        )}
      </View>
    </Card>
  );
}
