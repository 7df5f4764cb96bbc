import { addToDay, dayOf, daysBetween } from '@licol/domain/common/time';
import { doseCount, dosesOn, phaseOn } from '@licol/domain/health/doses';
import { range } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DoseDayRow } from '../../../components/health/DoseDayRow';
import { NotificationsOffNotice } from '../../../components/health/NotificationsOffNotice';
import { TreatmentCard } from '../../../components/health/TreatmentCard';
import {
  Button,
  Figure,
  GoneScreen,
  IconButton,
  List,
  Notice,
  Screen,
  Section,
  Text,
} from '../../../components/kit';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useNow } from '../../../hooks/useNow';
import { useRecord, useRecordsWhere } from '../../../hooks/useRecords';
import { useStores } from '../../../hooks/useStores';

export function TreatmentScreen({ treatmentId }: { treatmentId: string }) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();
  const { treatments, records, devices } = useStores();
  const { confirm, done, failed } = useFeedback();
  const now = useNow();
  const treatment = useRecord('treatments', treatmentId);
  const horse = useRecord('horses', treatment?.horseId);
  const ticks = useRecordsWhere('doses', 'treatmentId', treatmentId);
  if (!treatment || !horse) return <GoneScreen title={t('treatments.one')} />;

  const today = dayOf(now, devices.clock.zone());
  const phase = phaseOn(treatment, today);
  const { route, withdrawalDays, prescription, givenBy, notes, reminds, lastDay } = treatment;
  const given = ticks.filter(
    ({ state, day }) => state === 'given' && phaseOn(treatment, day) === 'current',
  ).length;
  const newestDay = lastDay && lastDay < today ? lastDay : today;
  const total = doseCount(treatment);
  const facts = [
    ['given', total ? t('doses.progress', { given, total }) : String(given)],
    ['route', t(`routes.${route}`)],
    ['withdrawal', withdrawalDays !== null && t('lead.days', { count: withdrawalDays })],
    ['prescription', prescription],
    ['givenBy', givenBy],
  ] as const;
  const stop = () => treatments.end(treatment).then((undo) => done(t('treatments.stopped'), undo), failed);
  const edit = () => navigation.navigate('TreatmentForm', { horseId: horse.id, treatmentId });

  async function remove() {
    const question = { title: t('treatments.deleteTitle'), body: t('treatments.deleteBody') };
    if (!(await confirm({ ...question, icon: 'trash', label: t('treatments.delete'), destructive: true })))
      return;
    await records.remove('treatments', treatmentId);
    navigation.goBack();
  }

  const actions = (
    <>
      <IconButton
        icon="trash-outline"
        label={t('treatments.delete')}
        onPress={() => remove().catch(failed)}
      />
      <IconButton icon="pencil" label={t('treatments.edit')} onPress={edit} />
    </>
  );
  const header = (
    <>
      <TreatmentCard treatment={treatment}>
        <View className="rounded-2xl bg-page p-3">
          <View className="flex-row flex-wrap gap-3">
            {facts.map(
              ([fact, value]) =>
                !!value && (
                  <Figure
                    key={fact}
                    label={t(`treatments.${fact}`)}
                    value={value}
                    className="min-w-[45%] max-w-full"
                  />
                ),
            )}
          </View>
        </View>
        {!!notes && <Text>{notes}</Text>}
        {phase === 'current' && lastDay !== today && (
          <Button
            small
            variant="quiet"
            icon="stop-circle-outline"
            label={t('treatments.stop')}
            onPress={stop}
          />
        )}
      </TreatmentCard>
      {phase !== 'finished' &&
        (reminds ? (
          <NotificationsOffNotice />
        ) : (
          <Notice tone="neutral" icon="notifications-off" message={t('treatments.silent')} />
        ))}
      {phase !== 'upcoming' && <Section title={t('treatments.log')} />}
    </>
  );

  return (
    <Screen title={t('treatments.one')} subtitle={horse.name} scroll={false} action={actions}>
      <List
        header={header}
        items={range(Math.max(0, daysBetween(treatment.firstDay, newestDay) + 1))}
        keyOf={String}
        renderItem={(daysBack) => {
          const day = addToDay(newestDay, { days: -daysBack });
          return <DoseDayRow day={day} doses={dosesOn(treatment, day, ticks)} now={now} />;
        }}
      />
    </Screen>
  );
}
