import { REMINDER_KINDS, remindersFor } from '@licol/domain/health/reminderSettings';
import { WEEKDAYS } from '@licol/domain/health/schedule';
import { useTranslation } from 'react-i18next';
import { useHorses } from '../../hooks/care/useHorses';
import { useReminderSettings } from '../../hooks/health/useReminders';
import { useTreatmentWords } from '../../hooks/health/useTreatments';
import { useAccess } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecords } from '../../hooks/useRecords';
import { dotted } from '../../utils/dotted';
import { Section, SettingsRow } from '../kit';

export function HorseRemindersRow({ horseId, label }: { horseId: string; label: string }) {
  const { t } = useTranslation('sharing');
  const { navigate } = useAppNavigation();
  const { weekday } = useTreatmentWords();
  const { kinds, weekdays } = remindersFor(useReminderSettings(), horseId, useAccess(horseId).role);
  const what = REMINDER_KINDS.filter((kind) => kinds.includes(kind)).map((kind) =>
    t(`reminders.kinds.${kind}`),
  );
  const days =
    weekdays.length === WEEKDAYS.length ? t('reminders.everyDay') : weekdays.map(weekday).join(', ');
  return (
    <SettingsRow
      icon={what.length > 0 ? 'notifications-outline' : 'notifications-off-outline'}
      label={label}
      detail={what.length > 0 ? dotted(...what, days) : t('reminders.none')}
      onPress={() => navigate('HorseReminders', { horseId })}
    />
  );
}

/** Those of the horses that are shared, or that were when the rider chose. */
export function SharedHorseReminders() {
  const { t } = useTranslation('sharing');
  const ids = [...useRecords('horseMembers'), ...useReminderSettings().byHorse].map(({ horseId }) => horseId);
  const horses = useHorses().horses.filter(({ id }) => ids.includes(id));
  if (horses.length === 0) return null;
  return (
    <Section title={t('reminders.byHorse')}>
      {horses.map(({ id, name }) => (
        <HorseRemindersRow key={id} horseId={id} label={name} />
      ))}
    </Section>
  );
}
