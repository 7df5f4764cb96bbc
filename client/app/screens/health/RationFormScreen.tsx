import { RATION_PARTS, rationOn, rationSchema } from '@licol/domain/health/ration';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RATION_ICONS } from '../../../components/health/looks';
import { FormDate, FormScreen, FormText, IconButton } from '../../../components/kit';
import { useHorseName } from '../../../hooks/care/useHorses';
import { useAppForm } from '../../../hooks/useAppForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useToday } from '../../../hooks/useNow';
import { useRecord, useRecordsWhere } from '../../../hooks/useRecords';
import { useStores } from '../../../hooks/useStores';

/** With no `rationId` it begins a new ration, from today's as a draft. */
export function RationFormScreen({ horseId, rationId }: { horseId: string; rationId?: string }) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();
  const { rations } = useStores();
  const { done, failed } = useFeedback();
  const today = useToday();
  const [saved] = useState(useRecord('rations', rationId));
  const current = rationOn(useRecordsWhere('rations', 'horseId', horseId), today);

  const form = useAppForm({
    schema: rationSchema,
    defaultValues: saved ?? { morning: '', ...current, horseId, firstDay: today },
    async onSubmit(values, edited) {
      await (saved ? rations.correct(saved, edited) : rations.add(values));
      navigation.goBack();
    },
  });

  async function remove() {
    done(t('ration.deleted'), await rations.remove(saved!));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(saved ? 'ration.edit' : 'ration.new')}
      subtitle={useHorseName(horseId)}
      form={form}
      action={
        saved && (
          <IconButton
            icon="trash-outline"
            label={t('ration.delete')}
            onPress={() => remove().catch(failed)}
          />
        )
      }
    >
      <FormDate
        control={form.control}
        name="firstDay"
        label={t('steps.startsOn')}
        hint={saved ? t('ration.correctionHint') : current && t('ration.keptHint')}
      />
      {RATION_PARTS.map((part) => (
        <FormText
          key={part}
          control={form.control}
          name={part}
          icon={part === 'notes' ? undefined : RATION_ICONS[part]}
          label={t(`ration.parts.${part}`)}
          placeholder={t(`ration.examples.${part === 'forage' || part === 'notes' ? part : 'meal'}`)}
          multiline={part === 'notes'}
        />
      ))}
    </FormScreen>
  );
}
