import { careOfKind } from '@licol/domain/care/careEvent';
import { TRADE_FOR } from '@licol/domain/care/practitioner';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePractitioners } from '../../hooks/care/usePractitioners';
import type { VisitFormState } from '../../hooks/care/useVisitForm';
import { TextField } from '../kit';
import { Suggestions } from './Suggestions';

/** Shows the horses' usual practitioner until the rider types or picks another. */
export function PractitionerField({ control }: Pick<VisitFormState, 'control'>) {
  const { t } = useTranslation('care');
  const { book, usualFor, ableIn } = usePractitioners();
  const [kind, horseIds] = useWatch({ control, name: ['kind', 'horseIds'] });
  const type = kind && careOfKind(kind).type;
  const { field: id } = useController({ control, name: 'practitionerId' });
  const { field: name, fieldState } = useController({ control, name: 'practitionerName' });
  const chosen =
    name.value === null ? type && usualFor(horseIds, type) : book.find((each) => each.id === id.value);
  const typed = chosen ? '' : (name.value ?? '');

  function choose(practitioner: { id: string | null; name: string }) {
    id.onChange(practitioner.id);
    name.onChange(practitioner.name);
  }

  return (
    <View className="gap-2">
      <TextField
        label={t('event.practitioner')}
        icon="person-outline"
        autoCapitalize="words"
        value={name.value ?? chosen?.name ?? ''}
        onChangeText={(text) => choose({ id: null, name: text })}
        error={fieldState.error?.message}
      />
      <Suggestions
        items={typed ? book : type ? ableIn(TRADE_FOR[type]).filter((each) => each !== chosen) : []}
        typed={typed}
        onPick={choose}
      />
    </View>
  );
}
