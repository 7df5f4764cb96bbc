import { ageOf } from '@licol/domain/care/age';
import type { Horse } from '@licol/domain/care/horse';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCareWords } from '../../hooks/care/useCareWords';
import { useChooseUsual, usePhoneLink, usePractitioners } from '../../hooks/care/usePractitioners';
import { useArchive } from '../../hooks/care/useRemoval';
import { useAccess } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { dotted } from '../../utils/dotted';
import { Avatar, Button, Card, Notice, Text } from '../kit';
import { SharedWith } from '../sharing/SharedWith';

function CallVetButton({ horseId }: { horseId: string }) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const phoneLink = usePhoneLink();
  const chooseUsual = useChooseUsual(horseId);
  const vet = usePractitioners().usualFor([horseId], 'vet');
  const isInBook = !!useRecord('practitioners', vet?.id);
  if (!useAccess(horseId).has('manage') && !vet?.phone) return null;

  function press() {
    if (vet?.phone) return phoneLink('tel', vet.phone);
    return vet && isInBook
      ? navigation.navigate('PractitionerForm', { practitionerId: vet.id })
      : chooseUsual('vet');
  }

  return (
    <Button
      small
      variant="quiet"
      icon={vet?.phone ? 'call' : 'call-outline'}
      label={vet?.phone ? t('book.callName', { name: vet.name }) : t('horse.addVetNumber')}
      onPress={press}
    />
  );
}

export const HorseSummary = memo(function HorseSummary({ horse }: { horse: Horse }) {
  const { t } = useTranslation('care');
  const words = useCareWords();
  const { has } = useAccess(horse.id);
  const { restore } = useArchive(horse);
  const hasAge = ageOf(horse, useToday()) !== null;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar
          name={horse.name}
          photoUrl={horse.photoUrl}
          size={horse.name.length > 20 ? 'medium' : 'large'}
        />
        <View className="flex-1 gap-0.5">
          <Text variant={horse.name.length > 9 ? 'title' : 'hero'}>{horse.name}</Text>
          <Text variant="strong">{dotted(t(`sexes.${horse.sex}`), hasAge && words.age(horse))}</Text>
          {!!horse.breed && <Text variant="caption">{horse.breed}</Text>}
        </View>
      </View>
      <SharedWith horseId={horse.id} />
      <Notice
        tone="warning"
        message={horse.allergies && t('horse.healthNotice', { allergies: horse.allergies })}
      />
      {horse.archiveReason ? (
        <Notice
          tone="neutral"
          icon="archive"
          message={t('archive.notice')}
          action={has('own') ? { label: t('archive.restore'), onPress: restore } : undefined}
        />
      ) : (
        <CallVetButton horseId={horse.id} />
      )}
    </Card>
  );
});
