import { ROUTES } from '@licol/domain/health/treatment';
import { plannedDoseCount } from '@licol/domain/health/treatmentForm';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StepsField } from '../../../components/health/StepsField';
import { EpisodeField } from '../../../components/history/EpisodeField';
import {
  Button,
  FormChoice,
  FormDate,
  FormScreen,
  FormText,
  Section,
  SwitchRow,
} from '../../../components/kit';
import { useHorseName } from '../../../hooks/care/useHorses';
import { useTreatmentForm, type TreatmentFormParams } from '../../../hooks/health/useTreatmentForm';

export function TreatmentFormScreen(params: TreatmentFormParams) {
  const { t } = useTranslation('health');
  const { horseId } = params;
  const { form, saved, pastSteps, stepWithPast } = useTreatmentForm(params);
  const [showsRegister, setShowsRegister] = useState(!!saved);
  const { control } = form;
  const reminds = useController({ control, name: 'reminds' }).field;
  const [firstDay, lastDay, steps = []] = useWatch({ control, name: ['firstDay', 'lastDay', 'steps'] });
  const count = !stepWithPast && plannedDoseCount({ horseId, firstDay, lastDay, steps });
  const total = count ? t('treatments.total', { count }) : undefined;

  return (
    <FormScreen
      title={t(saved ? 'treatments.edit' : 'treatments.new')}
      subtitle={useHorseName(horseId)}
      form={form}
    >
      <FormText
        control={control}
        name="product"
        label={t('treatments.product')}
        placeholder={t('treatments.productPlaceholder')}
        icon="pill"
        autoCorrect={false}
      />
      <StepsField form={form} pastSteps={pastSteps} stepWithPast={stepWithPast} />
      <FormDate control={control} name="firstDay" label={t('treatments.firstDay')} />
      <FormDate
        control={control}
        name="lastDay"
        label={t('treatments.lastDay')}
        clearable
        minimumDay={firstDay || undefined}
        hint={saved?.stoppedAt ? t('treatments.resumes') : lastDay ? total : t('treatments.ongoing')}
      />
      {steps.some(({ dose }) => dose) && (
        <FormChoice
          control={control}
          name="route"
          label={t('treatments.route')}
          scroll
          options={ROUTES.map((value) => ({ value, label: t(`routes.${value}`) }))}
        />
      )}
      <EpisodeField control={control} name="episodeId" horseIds={[horseId]} />
      {steps.some(({ schedule }) => schedule?.kind !== 'needed') && (
        <SwitchRow label={t('treatments.reminds')} value={!!reminds.value} onChange={reminds.onChange} />
      )}
      {showsRegister ? (
        <Section title={t('treatments.register')}>
          <FormText
            control={control}
            name="withdrawalDays"
            label={t('treatments.withdrawal')}
            hint={t('treatments.withdrawalHint')}
            unit={t('treatments.dayUnit')}
            inputMode="numeric"
          />
          <FormText
            control={control}
            name="prescription"
            label={t('treatments.prescription')}
            placeholder={t('treatments.prescriptionPlaceholder')}
          />
          <FormText control={control} name="givenBy" label={t('treatments.givenBy')} autoCapitalize="words" />
          <FormText control={control} name="notes" label={t('treatments.notes')} multiline />
        </Section>
      ) : (
        <Button
          small
          variant="quiet"
          icon="chevron-down"
          label={t('treatments.more')}
          onPress={() => setShowsRegister(true)}
        />
      )}
    </FormScreen>
  );
}
