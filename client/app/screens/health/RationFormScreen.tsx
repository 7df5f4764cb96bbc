import { RATION_PARTS } from '@licol/domain/health/ration';
import { useTranslation } from 'react-i18next';
import { RATION_ICONS } from '../../../components/health/looks';
import { FormDate, FormScreen, FormText, IconButton } from '../../../components/kit';
import { useHorseName } from '../../../hooks/care/useHorses';
import { useRationForm } from '../../../hooks/health/useRationForm';

export function RationFormScreen({ horseId, rationId }: { horseId: string; rationId?: string }) {
  const { t } = useTranslation('health');
  const { form, saved, current, remove } = useRationForm(horseId, rationId);
  return (
    <FormScreen
      title={t(saved ? 'ration.edit' : 'ration.new')}
      subtitle={useHorseName(horseId)}
      form={form}
      action={saved && <IconButton icon="trash-outline" label={t('ration.delete')} onPress={remove} />}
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
