import { kindOf, type CareEvent } from '@licol/domain/care/careEvent';
import { isKept, isOwn, type Horse } from '@licol/domain/care/horse';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Color } from '../../constants/tokens';
import { useCareWords } from '../../hooks/care/useCareWords';
import { useOwnerName } from '../../hooks/care/useHorses';
import { usePregnancy } from '../../hooks/care/usePregnancy';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLargeText } from '../../hooks/useLargeText';
import { dotted } from '../../utils/dotted';
import { Avatar, Badge, Card, Figure, Icon, Text, type IconName } from '../kit';
import { CARE_ICONS } from './icons';

function Line({ icon, color, text }: { icon: IconName; color: Color; text: string }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={18} color={color} />
      <Text variant="caption" color={color} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

interface Props {
  horse: Horse;
  next?: CareEvent;
  /** The names of its overdue routines. */
  overdue?: string;
}

export const HorseCard = memo(function HorseCard({ horse, next, overdue }: Props) {
  const { t } = useTranslation(['care', 'sharing']);
  const navigation = useAppNavigation();
  const words = useCareWords();
  const pregnancy = usePregnancy(horse.id);
  const owner = useOwnerName(horse.id);
  const isStacked = useLargeText();
  const age = isKept(horse) && (
    <Figure label={t('horse.age')} value={words.age(horse)} className={isStacked ? 'pt-1' : 'items-end'} />
  );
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
          {!isOwn(horse) && (
            <Text variant="caption" color="info" numberOfLines={2}>
              {t('sharing:ownedBy', { name: owner })}
            </Text>
          )}
          {isStacked && age}
          {horse.archiveReason && <Badge label={t(`archive.reasons.${horse.archiveReason}`)} />}
        </View>
        {!isStacked && age}
      </View>
      {isKept(horse) && (
        <View className="gap-1.5 border-t border-hairline pt-3">
          {!!overdue && (
            <Line icon="alert-circle" color="danger" text={t('home.overdue', { kinds: overdue })} />
          )}
          {pregnancy && <Line icon={CARE_ICONS.foaling} color="info" text={words.pregnancy(pregnancy)} />}
          {next && next.id !== pregnancy?.foaling?.id ? (
            <Line
              icon={CARE_ICONS[kindOf(next)]}
              color="ink"
              text={dotted(words.name(next), words.moment(next))}
            />
          ) : (
            !overdue &&
            !pregnancy && <Line icon="calendar-clear-outline" color="subtle" text={t('home.nothingBooked')} />
          )}
        </View>
      )}
    </Card>
  );
});
