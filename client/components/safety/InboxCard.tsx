import type { SafetyNotice } from '@licol/domain/safety/notice';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Button } from '../kit';
import { EmergencyCallButton } from './RescuePanel';
import { UrgentCard } from './UrgentCard';

const ICONS = { fall: 'warning', late: 'alarm', all_clear: 'checkmark', share: 'radio' } as const;

export function InboxCard({
  notice: { kind, title, body, link },
  onClose,
}: {
  notice: SafetyNotice;
  onClose(): void;
}) {
  const { t } = useTranslation(['safety', 'common']);
  const openLink = useOpenLink();
  const actions = (
    <>
      {kind !== 'all_clear' && (
        <Button variant="gold" icon="map" label={t('inbox.open')} onPress={() => openLink(link)} />
      )}
      {(kind === 'fall' || kind === 'late') && <EmergencyCallButton />}
      <Button variant="quietOnDark" label={t('common:close')} onPress={onClose} />
    </>
  );
  return <UrgentCard icon={ICONS[kind]} title={title} body={body} actions={actions} />;
}
