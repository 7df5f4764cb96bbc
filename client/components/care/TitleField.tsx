import { recentTitles } from '@licol/domain/care/titles';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { VisitFormState } from '../../hooks/care/useVisitForm';
import { useRecords } from '../../hooks/useRecords';
import { FormText } from '../kit';
import { Suggestions } from './Suggestions';

/** Offers the names last used for this kind of care. Under "Other care" it offers all, and each brings its kind. */
export function TitleField({ form: { control, setValue, chooseKind } }: { form: VisitFormState }) {
  const { t } = useTranslation('care');
  const [kind, title] = useWatch({ control, name: ['kind', 'title'] });
  const events = useRecords('careEvents');
  const routines = useRecords('routines');
  const recent = useMemo(() => recentTitles(events, routines), [events, routines]);
  return (
    <View className="gap-2">
      <FormText
        control={control}
        name="title"
        label={t('event.ownTitle')}
        placeholder={t(
          `event.titleExample.${kind === 'vet' || kind === 'show' || kind === 'other' ? kind : 'any'}`,
        )}
        icon="pricetag-outline"
      />
      <Suggestions
        items={recent.filter((each) => kind === 'other' || each.kind === kind)}
        typed={title ?? ''}
        onPick={(picked) => {
          setValue('title', picked.name, { shouldDirty: true });
          chooseKind(picked.kind);
        }}
      />
    </View>
  );
}
