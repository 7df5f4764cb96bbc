import type { CareEvent } from '@licol/domain/care/careEvent';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../utils/dotted';
import { Card, Icon, IconTile, Text } from '../kit';

export function InjectionCard({ event }: { event: CareEvent }) {
  const { t } = useTranslation(['health', 'care']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const { id, scheduledAt, diseases, product, batch, practitionerName } = event;
  const against = diseases.map((disease) => t(`care:diseases.${disease}`)).join(', ');
  const details = dotted(product, batch && t('vaccines.batch', { batch }), practitionerName);
  return (
    <Card
      onPress={() => navigation.navigate('CareEvent', { eventId: id })}
      className="flex-row items-center gap-3"
    >
      <IconTile name="needle" />
      <View className="flex-1">
        <Text variant="label">{format.date(scheduledAt)}</Text>
        <Text variant="strong" color="ink">
          {against || t('care:types.vaccination')}
        </Text>
        {!!details && <Text variant="caption">{details}</Text>}
        {!against && (
          <Text variant="caption" color="warning">
            {t('vaccines.noDisease')}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" color="muted" />
    </Card>
  );
}
