import type { CareEvent } from '@licol/domain/care/careEvent';
import type { Horse } from '@licol/domain/care/horse';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dotted, useCareWords } from '../../hooks/care/useCareWords';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Avatar, Badge, Card, Figure, Icon, Text } from '../kit';
import { CARE_ICONS } from './icons';

interface Props {
  horse: Horse;
  next?: CareEvent;
  overdue?: number;
}

export const HorseCard = memo(function HorseCard({ horse, next, overdue = 0 }: Props) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const words = useCareWords();
  return (
    <Card onPress={() => navigation.navigate('HorseDetail', { horseId: horse.id })} className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={horse.name} photoUrl={horse.photoUrl} />
        <View className="flex-1 gap-0.5">
          <Text variant="title" numberOfLines={2}>
            {horse.name}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {horse.breed ?? t(`sexes.${horse.sex}`)}
          </Text>
          {overdue > 0 && <Badge tone="danger" label={t('home.overdue', { count: overdue })} />}
          {horse.archiveReason && <Badge label={t(`archive.reasons.${horse.archiveReason}`)} />}
        </View>
        <Figure label={t('horse.age')} value={words.age(horse)} className="items-end" />
      </View>
      {!horse.archiveReason && (
        <View className="flex-row items-center gap-2 border-t border-hairline pt-3">
          <Icon
            name={next ? CARE_ICONS[next.type] : 'calendar-clear-outline'}
            size={18}
            color={next ? 'info' : 'muted'}
          />
          <Text variant="caption" color={next ? 'ink' : 'subtle'} className="flex-1">
            {next ? dotted(t(`types.${next.type}`), words.moment(next.scheduledAt)) : t('home.nothingBooked')}
          </Text>
          <Icon name="chevron-forward" size={18} color="muted" />
        </View>
      )}
    </Card>
  );
});
