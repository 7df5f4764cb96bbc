import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDoses } from '../../hooks/health/useDoses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button, Card, Text } from '../kit';
import { DoseRow } from './DoseRow';

/** With more than `most` doses, it shows the next ones to give and leads to the rest. */
export function DosesToday({ horseId, most = 4 }: { horseId?: string; most?: number }) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();
  const { todays, missedYesterday } = useDoses(horseId);
  const all = [...missedYesterday, ...todays];
  if (all.length === 0) return null;
  const toGive = [...todays.filter(({ state }) => state === 'open'), ...missedYesterday];
  const shown = all.length > most ? toGive.slice(0, most - 1) : all;
  const given = todays.filter(({ state }) => state === 'given').length;

  return (
    <Card className="gap-1">
      <View className="flex-row justify-between gap-3">
        <Text variant="label" role="heading" className="shrink">
          {t('doses.title')}
        </Text>
        {todays.length > 0 && (
          <Text variant="label">{t('doses.progress', { given, total: todays.length })}</Text>
        )}
      </View>
      {shown.map((dose) => (
        <DoseRow
          key={dose.treatment.id + dose.day + dose.time}
          dose={dose}
          named={!horseId}
          yesterday={missedYesterday.includes(dose)}
        />
      ))}
      {shown.length < all.length && (
        <Button
          small
          variant="quiet"
          label={t('doses.all', { count: all.length })}
          onPress={() => navigation.navigate('Doses', { horseId })}
        />
      )}
    </Card>
  );
}
