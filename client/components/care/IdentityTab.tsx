import { isKept, type Horse } from '@licol/domain/care/horse';
import { MAIN_TRADES } from '@licol/domain/care/practitioner';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCareWords } from '../../hooks/care/useCareWords';
import { useChooseUsual, usePhoneLink, usePractitioners } from '../../hooks/care/usePractitioners';
import { useArchive } from '../../hooks/care/useRemoval';
import { useAccess } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { Button, Section } from '../kit';
import { CareRow, RowAction, Rows } from './CareRow';
import { FactsCard } from './FactsCard';
import { CARE_ICONS } from './icons';

/** Someone else's practitioner is not in the rider's book, so they are called from here. */
function UsualPractitionerRow({ horseId, trade }: { horseId: string; trade: (typeof MAIN_TRADES)[number] }) {
  const { t } = useTranslation('care');
  const { has } = useAccess(horseId);
  const chooseUsual = useChooseUsual(horseId);
  const phoneLink = usePhoneLink();
  const { name = t('book.notChosen'), phone } = usePractitioners().usualFor([horseId], trade) ?? {};
  return (
    <CareRow
      icon={CARE_ICONS[trade]}
      title={t(`trades.${trade}`)}
      detail={name}
      onPress={has('manage') ? () => chooseUsual(trade) : undefined}
    >
      {!has('own') && !!phone && (
        <RowAction
          icon="call"
          label={t('book.call')}
          subject={name}
          onPress={() => phoneLink('tel', phone)}
        />
      )}
    </CareRow>
  );
}

export function IdentityTab({ horse }: { horse: Horse }) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const format = useFormat();
  const words = useCareWords();
  const { archive } = useArchive(horse);
  const { has } = useAccess(horse.id);
  const born = horse.birthDate ? format.day(horse.birthDate) : horse.birthYear?.toString();

  return (
    <View className="gap-3">
      <FactsCard
        facts={[
          { label: t('horse.sex'), value: t(`sexes.${horse.sex}`), shape: 'short' },
          { label: t('horse.age'), value: words.age(horse), shape: 'short' },
          { label: t('horse.born'), value: born, shape: 'short' },
          { label: t('horse.height'), value: !!horse.heightCm && `${horse.heightCm} cm`, shape: 'short' },
          { label: t('horse.breed'), value: horse.breed, shape: 'short' },
          { label: t('horse.colour'), value: horse.colour, shape: 'short' },
          { label: t('horse.microchip'), value: horse.microchipNumber?.replace(/\d{3}(?=\d)/g, '$& ') },
          { label: t('horse.registryId'), value: horse.registryId },
          { label: t('horse.ueln'), value: horse.ueln },
          { label: t('notes'), value: horse.notes, shape: 'prose' },
        ]}
      />
      <Section title={t('book.usual')}>
        <Rows>
          {MAIN_TRADES.map((trade) => (
            <UsualPractitionerRow key={trade} horseId={horse.id} trade={trade} />
          ))}
        </Rows>
      </Section>
      {isKept(horse) && horse.sex === 'mare' && has('log') && (
        <Button
          small
          variant="quiet"
          icon={CARE_ICONS.covering}
          label={t('mare.addCovering')}
          onPress={() => navigation.navigate('CoveringForm', { horseId: horse.id })}
        />
      )}
      {isKept(horse) && has('own') && (
        <Button small variant="quiet" icon="archive-outline" label={t('archive.action')} onPress={archive} />
      )}
    </View>
  );
}
