import { dayOfEvent, type CareEvent } from '@licol/domain/care/careEvent';
import { useTranslation } from 'react-i18next';
import { useCareWords } from '../../hooks/care/useCareWords';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../utils/dotted';
import { CareRow } from '../care/CareRow';
import { Card } from '../kit';

export function InjectionCard({ event }: { event: CareEvent }) {
  const { t } = useTranslation(['health', 'care']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const { id, title, diseases, product, batch, practitionerName } = event;
  const against = useCareWords().diseases(diseases);
  return (
    <Card flush>
      <CareRow
        icon="needle"
        title={against || t('care:types.vaccination')}
        detail={dotted(title, product, batch && t('vaccines.batch', { batch }), practitionerName)}
        status={dotted(format.day(dayOfEvent(event, format.zone)), !against && t('vaccines.noDisease'))}
        tone={against ? 'neutral' : 'warning'}
        onPress={() => navigation.navigate('CareEvent', { eventId: id })}
      />
    </Card>
  );
}
