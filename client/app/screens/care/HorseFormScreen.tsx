import { SEXES, type Horse } from '@licol/domain/care/horse';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Suggestions } from '../../../components/care/Suggestions';
import {
  Button,
  DateField,
  FormChoice,
  FormScreen,
  FormText,
  IconButton,
  PhotoField,
} from '../../../components/kit';
import { useHorseForm } from '../../../hooks/care/useHorseForm';
import { useDelete } from '../../../hooks/care/useRemoval';
import { useAccess } from '../../../hooks/useAccess';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useToday } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';
import type { NewHorse } from '../../navigation/careParams';

const EDITED = { shouldDirty: true };

export function HorseFormScreen({ horseId, ...newHorse }: NewHorse & { horseId?: string }) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const today = useToday();
  const [horse] = useState(useRecord('horses', horseId));
  const form = useHorseForm(horse, newHorse);
  const { control, setValue } = form;
  const values = useWatch({ control });
  const { field: birthDate, fieldState } = useController({ control, name: 'birthDate' });
  const { can } = useAccess(horseId);
  const deleteHorse = useDelete('horses');
  const [showsAll, setShowsAll] = useState(!!horse);

  function setBirthDate(day: string) {
    birthDate.onChange(day);
    setValue('birthYear', null, { ...EDITED, shouldValidate: true });
  }

  async function remove(saved: Horse) {
    if (await deleteHorse(saved, form.reset)) navigation.popToTop();
  }

  const suggested = (name: 'breed' | 'colour') => (
    <View className="gap-2">
      <FormText control={control} name={name} label={t(`horse.${name}`)} />
      <Suggestions
        items={t(`suggested.${name}`)
          .split(', ')
          .map((each) => ({ name: each }))}
        typed={values[name] ?? ''}
        onPick={(picked) => setValue(name, picked.name, EDITED)}
      />
    </View>
  );
  const code = { control, autoCapitalize: 'characters', autoCorrect: false } as const;

  return (
    <FormScreen
      title={t(horse ? 'horse.edit' : 'horse.new')}
      form={form}
      action={
        horse &&
        can('horses', 'delete') && (
          <IconButton icon="trash-outline" label={t('horse.delete')} onPress={() => remove(horse)} />
        )
      }
    >
      <PhotoField
        name={values.name || '?'}
        photoUrl={values.photoUrl}
        onChange={(photoUrl) => setValue('photoUrl', photoUrl, EDITED)}
      />
      <FormText
        control={control}
        name="name"
        label={t('name')}
        icon="horse-variant"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormChoice
        control={control}
        name="sex"
        label={t('horse.sex')}
        options={SEXES.map((value) => ({ value, label: t(`sexes.${value}`) }))}
      />
      <View className="flex-row gap-3">
        {!values.birthDate && (
          <FormText
            control={control}
            name="birthYear"
            label={t('horse.birthYear')}
            keyboardType="number-pad"
            className="flex-1"
          />
        )}
        <DateField
          clearable
          value={birthDate.value ?? ''}
          onChange={setBirthDate}
          error={fieldState.error?.message}
          label={t(values.birthDate ? 'horse.birthDate' : 'horse.orBirthDate')}
          maximumDay={today}
          className="flex-1"
        />
      </View>
      {suggested('breed')}
      {suggested('colour')}
      <FormText
        control={control}
        name="microchipNumber"
        label={t('horse.microchip')}
        icon="hardware-chip-outline"
        keyboardType="number-pad"
      />
      <FormText
        {...code}
        name="registryId"
        label={t('horse.registryId')}
        hint={t('horse.registryHint')}
        icon="document-text-outline"
      />
      {showsAll ? (
        <>
          <FormText
            {...code}
            name="ueln"
            label={t('horse.ueln')}
            hint={t('horse.uelnHint')}
            icon="globe-outline"
          />
          <FormText
            control={control}
            name="heightCm"
            label={t('horse.height')}
            icon="resize-outline"
            unit="cm"
            keyboardType="number-pad"
          />
          <FormText
            control={control}
            name="allergies"
            label={t('horse.allergies')}
            hint={t('horse.healthHint')}
            icon="warning-outline"
          />
          <FormText multiline control={control} name="notes" label={t('notes')} />
        </>
      ) : (
        <Button
          small
          variant="quiet"
          icon="chevron-down"
          label={t('horse.more')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </FormScreen>
  );
}
