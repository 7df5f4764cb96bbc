import { FactList } from '../../../components/history/FactList';
import {
  Badge,
  Button,
  Card,
  NeedsSignalBanner,
  Notice,
  Screen,
  SettingsRow,
  Text,
} from '../../../components/kit';
import { useCalendarLink } from '../../../hooks/history/useCalendarLink';
import { useExports } from '../../../hooks/history/useExports';
import { useWording } from '../../../hooks/history/useWording';
import { useDevices } from '../../../hooks/useStores';

const FACTS = [
  ['follows', 'sync-outline'],
  ['private', 'lock-closed-outline'],
] as const;

/** The link covers the whole yard. `horseId` narrows the file alone. */
export function CalendarLinkScreen({ horseId }: { horseId?: string }) {
  const { t } = useWording();
  const { url, run, busy, error } = useCalendarLink();
  const { calendar } = useExports(horseId);
  // Google's calendar app takes no subscription, so on Android the address has to travel to a browser.
  const isAndroid = useDevices().system.os() === 'android';
  const [main, second] = isAndroid ? (['share', 'subscribe'] as const) : (['subscribe', 'share'] as const);

  const footer = (
    <>
      <Notice message={error} />
      <Button label={t(`calendar.${main}`)} busy={busy} onPress={() => run(main)} />
      <Button small variant="link" label={t(`calendar.${second}`)} onPress={() => run(second)} />
    </>
  );
  return (
    <Screen title={t('calendar.title')} footer={footer}>
      <NeedsSignalBanner />
      <FactList
        facts={FACTS.map(([fact, icon]) => ({
          icon,
          title: t(`calendar.${fact}.title`),
          body: t(`calendar.${fact}.body`),
        }))}
      />
      <Notice tone="info" message={isAndroid && t('calendar.google')} />
      {!!url && (
        <Card className="gap-3">
          <Badge tone="success" icon="link" label={t('calendar.active')} />
          <Text variant="caption" selectable>
            {url}
          </Text>
          <Button
            small
            variant="destructive"
            label={t('calendar.withdraw')}
            onPress={() => run('withdraw')}
          />
        </Card>
      )}
      <SettingsRow
        icon="download-outline"
        label={t('export.ics')}
        detail={t('export.icsDetail')}
        onPress={calendar}
      />
    </Screen>
  );
}
