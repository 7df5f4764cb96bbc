import type { MapCategory } from '@licol/domain/map/nearby';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecords } from '../../hooks/useRecords';
import { PractitionerRow } from '../care/PractitionerRow';
import { Section } from '../kit';

/** For a list that knows of no one: the rider may. */
export function OwnPractitioners({ category }: { category: MapCategory }) {
  const { t } = useTranslation('places');
  const own = useRecords('practitioners').filter(({ trade }) => trade === category);
  if (own.length === 0) return null;
  return (
    <View className="pb-4">
      <Section title={t('ownPractitioners')}>
        {own.map((practitioner) => (
          <PractitionerRow key={practitioner.id} practitioner={practitioner} />
        ))}
      </Section>
    </View>
  );
}
