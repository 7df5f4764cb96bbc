import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PHONE_INPUT } from '../../../components/health/PrintFormScreen';
import { FormDate, FormScreen, FormText, NeedsSignalBanner, Text } from '../../../components/kit';
import { OwnHorsesField } from '../../../components/sharing/OwnHorsesField';
import { useCareWords } from '../../../hooks/care/useCareWords';
import { useCareLinkForm } from '../../../hooks/sharing/useCareLinks';
import { useToday } from '../../../hooks/useNow';

export function CareLinkFormScreen({ horseId }: { horseId: string }) {
  const { t } = useTranslation(['sharing', 'health', 'history']);
  const today = useToday();
  const form = useCareLinkForm(horseId);
  const { control } = form;
  const horses = useCareWords().horses(useWatch({ control, name: 'horseIds' }));
  return (
    <FormScreen title={t('link.title')} subtitle={horses} form={form} submitLabel={t('link.create')}>
      <NeedsSignalBanner />
      <Text color="subtle">{t('link.intro')}</Text>
      <FormText
        control={control}
        name="name"
        label={t('link.name')}
        hint={t('link.nameHint')}
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <OwnHorsesField control={control} />
      <View className="flex-row flex-wrap gap-3">
        {(['firstDay', 'lastDay'] as const).map((name) => (
          <FormDate
            key={name}
            control={control}
            name={name}
            label={t(`health:treatments.${name}`)}
            minimumDay={today}
            className="grow"
          />
        ))}
      </View>
      <FormText {...PHONE_INPUT} control={control} name="phone" label={t('history:stableSheet.phone')} />
    </FormScreen>
  );
}
