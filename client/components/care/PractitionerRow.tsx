import type { Practitioner } from '@licol/domain/care/practitioner';
import { useTranslation } from 'react-i18next';
import { usePhoneLink } from '../../hooks/care/usePractitioners';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { CareRow, RowAction } from './CareRow';
import { CARE_ICONS } from './icons';

export function PractitionerRow({
  practitioner: { id, name, trade, phone },
}: {
  practitioner: Practitioner;
}) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const phoneLink = usePhoneLink();
  return (
    <CareRow
      icon={CARE_ICONS[trade]}
      title={name}
      detail={t(`trades.${trade}`)}
      onPress={() => navigation.navigate('Practitioner', { practitionerId: id })}
    >
      {!!phone && (
        <>
          <RowAction
            icon="chatbubble-outline"
            label={t('book.text')}
            subject={name}
            onPress={() => phoneLink('sms', phone)}
          />
          <RowAction
            icon="call"
            label={t('book.call')}
            subject={name}
            onPress={() => phoneLink('tel', phone)}
          />
        </>
      )}
    </CareRow>
  );
}
