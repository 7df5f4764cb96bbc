import { isKept } from '@licol/domain/care/horse';
import { isGivenWhenNeeded, phaseOn } from '@licol/domain/health/doses';
import type { Treatment } from '@licol/domain/health/steps';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CatchUpRow } from '../../../components/health/CatchUpRow';
import { DoseDayRow } from '../../../components/health/DoseDayRow';
import { NotificationsOffNotice } from '../../../components/health/NotificationsOffNotice';
import { StockCard } from '../../../components/health/StockCard';
import { TreatmentCard } from '../../../components/health/TreatmentCard';
import { TreatmentFacts } from '../../../components/health/TreatmentFacts';
import { Button, GoneScreen, IconButton, List, Notice, Screen, Section } from '../../../components/kit';
import { DoubleDoseWarnings } from '../../../components/sharing/DoubleDoseWarnings';
import { useDoseLog } from '../../../hooks/health/useDoseLog';
import { useTreatmentActions } from '../../../hooks/health/useTreatmentActions';
import { useTreatment } from '../../../hooks/health/useTreatments';
import { useAccess } from '../../../hooks/useAccess';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRecord } from '../../../hooks/useRecords';

function TreatmentPage({ treatment }: { treatment: Treatment }) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();
  const { stop, remove } = useTreatmentActions(treatment);
  const { id: treatmentId, horseId } = treatment;
  const horse = useRecord('horses', horseId);
  const { now, today, past, ahead, missed, showMoreAhead, showEarlier } = useDoseLog(treatment);
  const { has } = useAccess(horseId);
  const phase = phaseOn(treatment, today);
  const isWhenNeeded = isGivenWhenNeeded(treatment, today);
  const edit = () => navigation.navigate('TreatmentForm', { horseId, treatmentId });

  const header = (
    <>
      <DoubleDoseWarnings horseId={horseId} />
      <TreatmentCard treatment={treatment}>
        <TreatmentFacts treatment={treatment} />
        {phase === 'current' && has('manage') && (
          <View className="flex-row flex-wrap gap-2">
            <Button
              small
              variant="quiet"
              icon="swap-vertical"
              label={t('treatments.change')}
              onPress={edit}
              className="grow"
            />
            <Button
              small
              variant="quiet"
              icon="stop-circle-outline"
              label={t('treatments.stop')}
              onPress={stop}
              className="grow"
            />
          </View>
        )}
        {phase === 'finished' && has('manage') && horse && isKept(horse) && (
          <Button
            small
            variant="quiet"
            icon="refresh"
            label={t('treatments.again')}
            onPress={() => navigation.navigate('TreatmentForm', { horseId, likeId: treatmentId })}
          />
        )}
      </TreatmentCard>
      {phase !== 'finished' &&
        !isWhenNeeded &&
        (treatment.reminds ? (
          <NotificationsOffNotice />
        ) : (
          <Notice tone="neutral" icon="notifications-off" message={t('treatments.silent')} />
        ))}
      {phase !== 'finished' && <StockCard treatment={treatment} />}
      {ahead.length > 0 && (
        <Section title={t(ahead[0]!.day === today ? 'treatments.fromToday' : 'treatments.ahead')}>
          {ahead.map((each) => (
            <DoseDayRow key={each.day} {...each} now={now} />
          ))}
          {showMoreAhead && (
            <Button
              small
              variant="quiet"
              icon="chevron-down"
              label={t('treatments.moreDays')}
              onPress={showMoreAhead}
            />
          )}
        </Section>
      )}
      {past.length > 0 && <Section title={t('treatments.past')} />}
      {missed.length > 1 && <CatchUpRow missed={missed} />}
    </>
  );
  const actions = (
    <>
      <IconButton icon="trash-outline" label={t('treatments.delete')} onPress={remove} />
      <IconButton icon="pencil" label={t('treatments.edit')} onPress={edit} />
    </>
  );
  const logDose = () => navigation.navigate('DoseForm', { treatmentId });

  return (
    <Screen
      title={t('treatments.one')}
      subtitle={horse?.name}
      scroll={false}
      action={has('manage') && actions}
      footer={isWhenNeeded && has('log') && <Button icon="add" label={t('doses.log')} onPress={logDose} />}
    >
      <List
        header={header}
        items={past}
        keyOf={({ day }) => day}
        renderItem={(each) => <DoseDayRow {...each} now={now} />}
        footer={
          showEarlier && (
            <Button small variant="quiet" label={t('treatments.earlier')} onPress={showEarlier} />
          )
        }
      />
    </Screen>
  );
}

export function TreatmentScreen({ treatmentId }: { treatmentId: string }) {
  const { t } = useTranslation('health');
  const treatment = useTreatment(treatmentId);
  return treatment ? (
    <TreatmentPage key={treatmentId} treatment={treatment} />
  ) : (
    <GoneScreen title={t('treatments.one')} />
  );
}
