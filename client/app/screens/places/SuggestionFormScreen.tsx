import { PLACE_CATEGORIES } from '@licol/domain/places/place';
import { isTravelling, mayTravel } from '@licol/domain/places/suggestion';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormChoice, FormScreen, FormText, SwitchRow, Text } from '../../../components/kit';
import { CATEGORY_ICONS } from '../../../components/map/looks';
import { PointPicker } from '../../../components/map/PointPicker';
import { useSuggestionForm } from '../../../hooks/places/useSuggestionForm';
import type { MapParams } from '../../navigation/mapParams';

const AS_TYPED = { shouldDirty: true, shouldValidate: true };
const FAULTS = ['wrong', 'closed'] as const;

function Whereabouts({ form, around }: ReturnType<typeof useSuggestionForm>) {
  const { t } = useTranslation(['places', 'map']);
  const { control, setValue, formState } = form;
  const [category, travels, lat, lng] = useWatch({ control, name: ['category', 'travels', 'lat', 'lng'] });
  if (!category) return null;
  return isTravelling({ category, travels }) ? (
    <>
      <FormText key="town" control={control} name="town" label={t('form.town')} hint={t('form.townHint')} />
      <FormText control={control} name="rangeKm" label={t('form.range')} keyboardType="number-pad" />
    </>
  ) : (
    <>
      <FormText key="address" control={control} name="address" label={t('form.address')} />
      <PointPicker
        value={typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null}
        around={around}
        icon={CATEGORY_ICONS[category]}
        error={formState.errors.lat && t('map:saved.pinMissing')}
        onChange={(point) => {
          setValue('lat', point.lat, AS_TYPED);
          setValue('lng', point.lng, AS_TYPED);
        }}
      />
    </>
  );
}

export function SuggestionFormScreen({ draft, suggestionId }: MapParams['SuggestionForm']) {
  const { t } = useTranslation(['places', 'map']);
  const suggestion = useSuggestionForm(draft, suggestionId);
  const { form, withdraw } = suggestion;
  const { control, setValue } = form;
  const [kind, category, travels] = useWatch({ control, name: ['kind', 'category', 'travels'] });
  const isNew = kind === 'new';

  return (
    <FormScreen
      title={t(isNew ? 'form.newTitle' : 'form.reportTitle')}
      form={form}
      submitLabel={t('form.send')}
    >
      {isNew ? (
        <FormChoice
          control={control}
          name="category"
          label={t('form.category')}
          options={PLACE_CATEGORIES.map((value) => ({ value, label: t(`map:categories.${value}`) }))}
        />
      ) : (
        <>
          <Text variant="title" role="heading">
            {draft.name ?? t(`map:unnamed.${category}`)}
          </Text>
          <FormChoice
            control={control}
            name="kind"
            label={t('form.fault')}
            hint={kind === 'wrong' ? t('form.correct') : undefined}
            options={FAULTS.map((value) => ({ value, label: t(`form.kinds.${value}`) }))}
          />
        </>
      )}
      {kind !== 'closed' && (
        <>
          <FormText control={control} name="name" label={t('form.name')} autoCapitalize="words" />
          <FormText
            control={control}
            name="phone"
            label={t('form.phone')}
            hint={t('form.phoneHint')}
            keyboardType="phone-pad"
          />
          {isNew && mayTravel(category) && (
            <SwitchRow
              label={t('form.travels')}
              detail={t('form.travelsHint')}
              value={!!travels}
              onChange={(next) => setValue('travels', next, AS_TYPED)}
            />
          )}
          <Whereabouts {...suggestion} />
        </>
      )}
      <FormText multiline control={control} name="note" label={t('form.note')} />
      <Text variant="caption">{t('form.checked')}</Text>
      {withdraw && (
        <Button variant="destructive" icon="trash-outline" label={t('form.withdraw')} onPress={withdraw} />
      )}
    </FormScreen>
  );
}
