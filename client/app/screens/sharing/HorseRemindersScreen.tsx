import { REMINDER_KINDS, remindersFor, type HorseReminders } from '@licol/domain/health/reminderSettings';
import { WEEKDAYS } from '@licol/domain/health/schedule';
import { difference } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { NotificationsOffNotice } from '../../../components/health/NotificationsOffNotice';
import { Card, Field, GoneScreen, MultiChoiceChips, Screen, SwitchRow, Text } from '../../../components/kit';
import { useHorseName } from '../../../hooks/care/useHorses';
import { useReminderActions, useReminderSettings } from '../../../hooks/health/useReminders';
import { useTreatmentWords } from '../../../hooks/health/useTreatments';
import { useAccess } from '../../../hooks/useAccess';

export function HorseRemindersScreen({ horseId }: { horseId: string }) {
  const { t } = useTranslation('sharing');
  const { saveForHorse } = useReminderActions();
  const { weekday } = useTreatmentWords();
  const name = useHorseName(horseId);
  const chosen = remindersFor(useReminderSettings(), horseId, useAccess(horseId).role);
  const { kinds, weekdays } = chosen;
  const save = (changes: Partial<HorseReminders>) => saveForHorse({ ...chosen, ...changes });
  if (!name) return <GoneScreen title={t('reminders.title')} />;

  return (
    <Screen title={t('reminders.title')} subtitle={name}>
      <NotificationsOffNotice />
      <Text color="subtle">{t('reminders.intro')}</Text>
      <Card className="gap-2">
        {REMINDER_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            label={t(`reminders.kinds.${kind}`)}
            value={kinds.includes(kind)}
            onChange={(isOn) => save({ kinds: isOn ? [...kinds, kind] : difference(kinds, [kind]) })}
          />
        ))}
      </Card>
      {kinds.length > 0 && (
        <Card>
          <Field label={t('reminders.days')} hint={t('reminders.daysHint')}>
            <MultiChoiceChips
              label={t('reminders.days')}
              options={WEEKDAYS.map((value) => ({ value, label: weekday(value) }))}
              value={weekdays}
              onChange={(days) => save({ weekdays: days.sort() })}
            />
          </Field>
        </Card>
      )}
    </Screen>
  );
}
