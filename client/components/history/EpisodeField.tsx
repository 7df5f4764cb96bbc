import { sortEpisodes } from '@licol/domain/history/episode';
import { useState } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords';
import { ChoiceChips, Field } from '../kit';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  horseIds: readonly string[];
}

/** Offers the horses' open episodes, and shows nothing when they have none. */
export function EpisodeField<Values extends FieldValues, Output>({
  horseIds,
  ...bound
}: Props<Values, Output>) {
  const { t } = useTranslation('history');
  const { field } = useController(bound);
  const [firstChosen] = useState<unknown>(field.value);
  const episodes = useRecords('episodes').filter(
    ({ id, horseId, endedOn }) => horseIds.includes(horseId) && (!endedOn || id === firstChosen),
  );
  if (episodes.length === 0) return null;
  return (
    <Field label={t('episodes.field')}>
      <ChoiceChips
        label={t('episodes.field')}
        options={[
          { value: null, label: t('episodes.none') },
          ...sortEpisodes(episodes).map(({ id, title }) => ({ value: id, label: title })),
        ]}
        value={episodes.find(({ id }) => id === field.value)?.id ?? null}
        onChange={field.onChange}
      />
    </Field>
  );
}
