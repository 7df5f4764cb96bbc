import { kindOf } from '@licol/domain/care/careEvent';
import { PREGNANCY_STEPS } from '@licol/domain/care/pregnancy';
import { daysBetween } from '@licol/domain/common/time';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCareWords } from '../../hooks/care/useCareWords';
import type { CoveringFormState } from '../../hooks/care/usePregnancy';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../utils/dotted';
import { FormDate, IconTile, SwitchRow } from '../kit';
import { CARE_ICONS } from './icons';

export function PregnancyStepFields({ form, index }: { form: CoveringFormState; index: number }) {
  const { t } = useTranslation('care');
  const words = useCareWords();
  const format = useFormat();
  const { control, stepEvents } = form;
  const { care } = PREGNANCY_STEPS[index]!;
  const { field: isWanted } = useController({ control, name: `steps.${index}.isWanted` });
  const [coveredOn, day] = useWatch({ control, name: ['day', `steps.${index}.day`] });
  const isDone = stepEvents[index]?.status === 'done';
  const name = t(`types.${kindOf(care)}`);
  const count = daysBetween(coveredOn, day ?? '');
  const detail = dotted(
    words.diseases(care.diseases),
    count > 0 && t('mare.dayCount', { count }),
    isDone && t('mare.stepDone', { day: format.day(day!) }),
  );

  return (
    <View role="group" aria-label={dotted(name, detail)} className="gap-3 rounded-3xl border border-line p-3">
      <View className="flex-row items-center gap-3">
        <IconTile name={CARE_ICONS[kindOf(care)]} tone={isWanted.value ? 'brand' : 'neutral'} />
        <View className="flex-1">
          <SwitchRow
            label={name}
            detail={detail}
            disabled={isDone}
            value={isWanted.value}
            onChange={isWanted.onChange}
          />
        </View>
      </View>
      {isWanted.value && (!isDone || form.formState.errors.steps?.[index]) && (
        <FormDate hideLabel control={control} name={`steps.${index}.day`} label={t('event.day')} />
      )}
    </View>
  );
}
