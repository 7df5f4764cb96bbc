import type { Due } from '@licol/domain/care/due';
import { INTERVAL_UNITS } from '@licol/domain/care/routine';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IntervalFields } from '../../../components/care/IntervalFields';
import { KindField } from '../../../components/care/KindField';
import {
  Button,
  Field,
  FormChoice,
  FormDate,
  FormScreen,
  FormText,
  GoneScreen,
  SwitchRow,
} from '../../../components/kit';
import { useCareWords } from '../../../hooks/care/useCareWords';
import { useHorseCare } from '../../../hooks/care/useHorseCare';
import { useHorseName } from '../../../hooks/care/useHorses';
import { useRoutineForm } from '../../../hooks/care/useRoutineForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useToday } from '../../../hooks/useNow';

const KINDS = ['vet', 'farrier', 'osteopath', 'dentist', 'deworming', 'egg_count', 'other'] as const;

function RoutineForm({ horseId, due }: { horseId: string; due?: Due }) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const words = useCareWords();
  const today = useToday();
  const form = useRoutineForm(horseId, due);
  const { control } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const [isFixed, isPaused] = useWatch({ control, name: ['isFixed', 'isPaused'] });
  const { routine, lastDone } = due ?? {};

  return (
    <FormScreen
      title={routine ? words.routine(routine) : t('routines.new')}
      subtitle={useHorseName(horseId)}
      form={form}
    >
      {(!routine || !!routine.title) && (
        <FormText
          control={control}
          name="title"
          label={t('name')}
          placeholder={t('routines.titleExample')}
          icon="pricetag-outline"
        />
      )}
      {!routine && (
        <KindField
          label={t('event.type')}
          options={KINDS.map((value) => ({ value, label: t(`types.${value}`) }))}
          value={kind.value}
          onChange={kind.onChange}
        />
      )}
      <Field label={t('routines.every')}>
        <IntervalFields control={control} everyName="every" unitName="unit" units={INTERVAL_UNITS} />
      </Field>
      <FormChoice
        control={control}
        name="isFixed"
        label={t('routines.counted')}
        hint={t(isFixed ? 'routines.fixedHint' : 'routines.fromLastHint')}
        options={[
          { value: false, label: t('routines.fromLast') },
          { value: true, label: t('routines.fixed') },
        ]}
      />
      {isFixed && <FormDate control={control} name="fixedOn" label={t('routines.nextDue')} />}
      {(!isFixed || lastDone) && (
        <FormDate
          clearable={!lastDone}
          control={control}
          name="lastDoneOn"
          label={t('routines.lastDone')}
          hint={due?.lastDoneOn ? undefined : t('routines.noDateHint')}
          maximumDay={today}
        />
      )}
      {routine && (
        <>
          <SwitchRow
            label={t('routines.pause')}
            detail={t('routines.pauseHint')}
            value={isPaused}
            onChange={(value) => form.setValue('isPaused', value, { shouldDirty: true })}
          />
          {isPaused && <FormDate control={control} name="pausedUntil" label={t('routines.resumesOn')} />}
          <View className="flex-row flex-wrap gap-3 pt-2">
            {lastDone && (
              <Button
                small
                variant="quiet"
                label={t('routines.openLast')}
                onPress={() => navigation.replace('CareEvent', { eventId: lastDone.id })}
                className="grow"
              />
            )}
            <Button
              small
              variant="destructive"
              label={t('routines.stop')}
              onPress={form.stop}
              className="grow"
            />
          </View>
        </>
      )}
    </FormScreen>
  );
}

export function RoutineFormScreen({ horseId, routineId }: { horseId: string; routineId?: string }) {
  const { t } = useTranslation('care');
  const [due] = useState(useHorseCare(horseId).dues.find(({ routine }) => routine.id === routineId));
  if (routineId && !due) return <GoneScreen title={t('routines.title')} />;
  return <RoutineForm horseId={horseId} due={due} />;
}
