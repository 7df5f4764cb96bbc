import { day } from '@licol/domain/common/fields';
import { plusDays } from '@licol/domain/health/schedule';
import type { Step } from '@licol/domain/health/steps';
import { regimenSchema } from '@licol/domain/health/treatment';
import { givesOtherwise } from '@licol/domain/health/treatmentForm';
import { Fragment, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TreatmentFormState } from '../../hooks/health/useTreatmentForm';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { Button, FormChoice, FormDate, IconButton, Section } from '../kit';
import { RegimenFields } from './RegimenFields';

interface Props {
  form: TreatmentFormState;
  /** How many steps are over. They stay out of the way until asked for. */
  pastSteps: number;
  stepWithPast?: Step;
}

export function StepsField({ form, pastSteps, stepWithPast }: Props) {
  const { t } = useTranslation('health');
  const format = useFormat();
  const today = useToday();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'steps' });
  const [steps = [], firstDay, correctsPast] = useWatch({
    control,
    name: ['steps', 'firstDay', 'correctsPast'],
  });
  const [hidden, setHidden] = useState(pastSteps);

  function addStep() {
    const last = steps.at(-1)!;
    const begun = day.safeParse(steps.length > 1 ? last.startsOn : firstDay).data ?? today;
    const startsOn = plusDays(last.stepId && begun < today ? today : begun, 1);
    append({ ...last, stepId: null, startsOn }, { shouldFocus: false });
  }

  function isChanged(index: number) {
    const typed = regimenSchema.safeParse(steps[index]).data;
    return (
      stepWithPast && steps[index]?.stepId === stepWithPast.id && typed && givesOtherwise(typed, stepWithPast)
    );
  }

  return (
    <>
      {hidden > 0 && (
        <Button
          small
          variant="quiet"
          icon="chevron-down"
          label={t('steps.showPast')}
          onPress={() => setHidden(0)}
        />
      )}
      {fields.map(
        ({ id }, index) =>
          index >= hidden && (
            <Fragment key={id}>
              {index > hidden && (
                <Section
                  title={t('steps.then')}
                  action={
                    <IconButton
                      icon="trash-outline"
                      label={t('steps.remove')}
                      onPress={() => remove(index)}
                    />
                  }
                >
                  <FormDate control={control} name={`steps.${index}.startsOn`} label={t('steps.startsOn')} />
                </Section>
              )}
              <RegimenFields form={form} index={index} />
              {isChanged(index) && (
                <FormChoice
                  control={control}
                  name="correctsPast"
                  label={t('steps.applies')}
                  hint={
                    correctsPast
                      ? t('steps.correctionHint', { day: format.day(stepWithPast!.firstDay) })
                      : t('steps.fromNowHint')
                  }
                  options={[
                    { value: false, label: t('steps.fromNow') },
                    { value: true, label: t('steps.correction') },
                  ]}
                />
              )}
            </Fragment>
          ),
      )}
      <Button
        small
        variant="quiet"
        icon="trending-down"
        label={t('steps.add')}
        onPress={addStep}
        className="self-start"
      />
    </>
  );
}
