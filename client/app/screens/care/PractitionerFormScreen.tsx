import { TRADES, type Practitioner } from '@licol/domain/care/practitioner';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HorsesField } from '../../../components/care/HorsesField';
import { KindField } from '../../../components/care/KindField';
import { FormScreen, FormText, IconButton } from '../../../components/kit';
import { useHorses } from '../../../hooks/care/useHorses';
import type { PractitionerDraft } from '../../navigation/careParams';
import { usePractitionerForm } from '../../../hooks/care/usePractitionerForm';
import { useDelete } from '../../../hooks/care/useRemoval';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRecord } from '../../../hooks/useRecords';

export function PractitionerFormScreen({
  practitionerId,
  ...draft
}: PractitionerDraft & { practitionerId?: string }) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const { horses } = useHorses('manage');
  const [practitioner] = useState(useRecord('practitioners', practitionerId));
  const form = usePractitionerForm(practitioner, draft);
  const { control } = form;
  const { field: trade } = useController({ control, name: 'trade' });
  const { field: usualFor } = useController({ control, name: 'usualFor' });
  const deletePractitioner = useDelete('practitioners');

  async function remove(saved: Practitioner) {
    const cameFromTheirPage = navigation.getState().routes.at(-2)?.name === 'Practitioner';
    if (await deletePractitioner(saved, form.reset)) navigation.pop(cameFromTheirPage ? 2 : 1);
  }

  return (
    <FormScreen
      title={t(practitioner ? 'book.edit' : 'book.new')}
      form={form}
      action={
        practitioner && (
          <IconButton icon="trash-outline" label={t('book.delete')} onPress={() => remove(practitioner)} />
        )
      }
    >
      <FormText
        control={control}
        name="name"
        label={t('name')}
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <KindField
        value={trade.value}
        onChange={trade.onChange}
        label={t('book.trade')}
        options={TRADES.map((value) => ({ value, label: t(`trades.${value}`) }))}
      />
      <FormText
        control={control}
        name="phone"
        label={t('book.phone')}
        icon="call-outline"
        keyboardType="phone-pad"
      />
      <FormText
        control={control}
        name="email"
        label={t('book.email')}
        icon="mail-outline"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {horses.length > 0 && trade.value !== 'other' && (
        <HorsesField
          right="manage"
          label={t('book.usualFor')}
          value={usualFor.value}
          onChange={usualFor.onChange}
        />
      )}
      <FormText multiline control={control} name="notes" label={t('notes')} />
    </FormScreen>
  );
}
