import { doseCount } from '@licol/domain/health/doses';
import { ROUTES, treatmentSchema } from '@licol/domain/health/treatment';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TimesField, USUAL_TIMES } from '../../../components/health/TimesField';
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
import { useAppForm } from '../../../hooks/useAppForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useToday } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';
import { useStores } from '../../../hooks/useStores';

export function TreatmentFormScreen({ horseId, treatmentId }: { horseId: string; treatmentId?: string }) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();
  const { treatments } = useStores();
  const { done } = useFeedback();
  const today = useToday();
  const saved = useRecord('treatments', treatmentId);
  const [showsRegister, setShowsRegister] = useState(!!saved);

  const form = useAppForm({
    schema: treatmentSchema,
    defaultValues: saved ?? {
      horseId,
      product: '',
      dose: '',
      route: 'oral',
      times: USUAL_TIMES.slice(0, 1),
      firstDay: today,
      lastDay: '',
      reminds: true,
    },
    async onSubmit(values, edited) {
      await (treatmentId ? treatments.change(treatmentId, edited) : treatments.add(values));
      done(t('treatments.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const times = useController({ control, name: 'times' }).field;
  const reminds = useController({ control, name: 'reminds' }).field;
  const [firstDay, lastDay] = useWatch({ control, name: ['firstDay', 'lastDay'] });
  const count = doseCount({ firstDay, lastDay: lastDay || null, times: times.value });

  return (
    <FormScreen
      title={t(treatmentId ? 'treatments.edit' : 'treatments.new')}
      subtitle={useHorseName(horseId)}
      form={form}
    >
      <FormText
        control={control}
        name="product"
        label={t('treatments.product')}
        icon="pill"
        autoCorrect={false}
      />
      <FormText
        control={control}
        name="dose"
        label={t('treatments.dose')}
        icon="eyedrop-outline"
        placeholder={t('treatments.dosePlaceholder')}
        hint={t('treatments.doseHint')}
        autoCapitalize="none"
      />
      <FormChoice
        control={control}
        name="route"
        label={t('treatments.route')}
        scroll
        options={ROUTES.map((value) => ({ value, label: t(`routes.${value}`) }))}
      />
      <TimesField value={times.value} onChange={times.onChange} />
      <FormDate control={control} name="firstDay" label={t('treatments.firstDay')} />
      <FormDate
        control={control}
        name="lastDay"
        label={t('treatments.lastDay')}
        clearable
        minimumDay={firstDay || undefined}
        hint={count && count > 0 ? t('treatments.total', { count }) : t('treatments.ongoing')}
      />
      <SwitchRow label={t('treatments.reminds')} value={!!reminds.value} onChange={reminds.onChange} />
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
