import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FactsCard } from '../../../components/care/FactsCard';
import { CARE_ICONS } from '../../../components/care/icons';
import { VisitList } from '../../../components/care/VisitList';
import { Button, Card, GoneScreen, IconButton, IconTile, Screen, Text } from '../../../components/kit';
import { SuggestPractitionerButton } from '../../../components/places/SuggestionButtons';
import { useCareWords } from '../../../hooks/care/useCareWords';
import { useHorses } from '../../../hooks/care/useHorses';
import { usePhoneLink, useSpacedPhone } from '../../../hooks/care/usePractitioners';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { useRecord, useRecordsWhere } from '../../../hooks/useRecords';

const CONTACT = { small: true, variant: 'quiet', className: 'grow' } as const;

export function PractitionerScreen({ practitionerId }: { practitionerId: string }) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const words = useCareWords();
  const phoneLink = usePhoneLink();
  const spaced = useSpacedPhone();
  const openLink = useOpenLink();
  const { horses } = useHorses();
  const practitioner = useRecord('practitioners', practitionerId);
  const usual = useRecordsWhere('usualPractitioners', 'practitionerId', practitionerId);
  const events = useRecordsWhere('careEvents', 'practitionerId', practitionerId);
  if (!practitioner) return <GoneScreen title={t('event.practitioner')} />;

  const { name, trade, phone, email, notes } = practitioner;
  const horseIds = horses.map(({ id }) => id).filter((id) => usual.some(({ horseId }) => horseId === id));
  const book = () =>
    navigation.navigate('CareEventForm', {
      practitionerId,
      type: trade,
      horseIds,
    });
  const header = (
    <>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconTile name={CARE_ICONS[trade]} tone="brand" />
          <View className="flex-1">
            <Text variant="label">{t(`trades.${trade}`)}</Text>
            <Text variant="title" role="heading">
              {name}
            </Text>
          </View>
        </View>
        {!!(phone ?? email) && (
          <View className="flex-row flex-wrap gap-2">
            {!!phone && (
              <Button
                {...CONTACT}
                icon="call"
                label={t('book.call')}
                onPress={() => phoneLink('tel', phone)}
              />
            )}
            {!!phone && (
              <Button
                {...CONTACT}
                icon="chatbubble-outline"
                label={t('book.text')}
                onPress={() => phoneLink('sms', phone)}
              />
            )}
            {!!email && (
              <Button
                {...CONTACT}
                icon="mail-outline"
                label={t('book.email')}
                onPress={() => openLink(`mailto:${email}`)}
              />
            )}
          </View>
        )}
      </Card>
      <FactsCard
        facts={[
          { label: t('book.phone'), value: phone && spaced(phone) },
          { label: t('book.email'), value: email },
          { label: t('book.usualFor'), value: words.horses(horseIds) },
          { label: t('notes'), value: notes, shape: 'prose' },
        ]}
      />
      <SuggestPractitionerButton practitioner={practitioner} />
    </>
  );

  return (
    <Screen
      title={t('event.practitioner')}
      scroll={false}
      action={
        <IconButton
          icon="pencil"
          label={t('book.edit')}
          onPress={() => navigation.navigate('PractitionerForm', { practitionerId })}
        />
      }
      footer={<Button icon="calendar-outline" label={t('book.bookVisit')} onPress={book} />}
    >
      <VisitList header={header} events={events} />
    </Screen>
  );
}
