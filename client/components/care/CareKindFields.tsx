import { CARE_TYPES, type CareKind } from '@licol/domain/care/careEvent';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { VisitFormState } from '../../hooks/care/useVisitForm';
import { ChoiceChips } from '../kit';
import { KindField } from './KindField';

const TILES: CareKind[] = [...CARE_TYPES.filter((type) => type !== 'other'), 'show', 'other'];

/** A mare's foaling and the like stay what they are, so the form offers no choice for them. */
export function CareKindFields({ form: { control, chooseKind } }: { form: VisitFormState }) {
  const { t } = useTranslation('care');
  const { field, fieldState } = useController({ control, name: 'kind' });
  const tile = field.value === 'egg_count' ? 'deworming' : field.value;
  if (tile && !TILES.includes(tile)) return null;
  return (
    <>
      <KindField
        label={t('event.type')}
        options={TILES.map((value) => ({ value, label: t(`types.${value}`) }))}
        value={tile}
        onChange={chooseKind}
        error={fieldState.error?.message}
      />
      {tile === 'deworming' && (
        <ChoiceChips<CareKind>
          label={t('types.deworming')}
          options={[
            { value: 'deworming', label: t('eggs.wormer') },
            { value: 'egg_count', label: t('types.egg_count') },
          ]}
          value={field.value}
          onChange={chooseKind}
        />
      )}
    </>
  );
}
