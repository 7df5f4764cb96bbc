import { PREGNANCY_STEPS } from '@licol/domain/care/pregnancy';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PregnancyStepFields } from '../../../components/care/PregnancyStepFields';
import { Button, DateField, FormScreen, FormText, Section, Text } from '../../../components/kit';
import { Allowed } from '../../../components/sharing/Allowed';
import { useCostFields } from '../../../hooks/care/useCostFields';
import { useHorseName } from '../../../hooks/care/useHorses';
import { useCoveringForm, usePregnancy } from '../../../hooks/care/usePregnancy';
import { useToday } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';

export function CoveringFormScreen({ horseId, coveringId }: { horseId: string; coveringId?: string }) {
  const { t } = useTranslation('care');
  const today = useToday();
  const cost = useCostFields();
  const [covering] = useState(useRecord('careEvents', coveringId));
  const isOver = usePregnancy(horseId)?.covering.id !== coveringId && !!covering;
  const form = useCoveringForm(horseId, covering);
  const { control } = form;
  const { field: day, fieldState } = useController({ control, name: 'day' });

  return (
    <FormScreen title={t('types.covering')} subtitle={useHorseName(horseId)} form={form}>
      <DateField
        label={t('mare.coveringDay')}
        maximumDay={today}
        value={day.value}
        onChange={form.chooseDay}
        error={fieldState.error?.message}
      />
      <FormText control={control} name="notes" label={t('notes')} placeholder={t('mare.notesExample')} />
      <Allowed to="costs" horseId={horseId}>
        <FormText {...cost.input} control={control} name="cost" label={t('event.cost')} />
      </Allowed>
      {!isOver && (
        <Section title={t('mare.steps')}>
          <Text color="subtle">{t('mare.stepsHelp')}</Text>
          {PREGNANCY_STEPS.map(({ key }, index) => (
            <PregnancyStepFields key={key} form={form} index={index} />
          ))}
          {covering && <Button variant="destructive" label={t('mare.notInFoal')} onPress={form.endAsEmpty} />}
        </Section>
      )}
    </FormScreen>
  );
}
