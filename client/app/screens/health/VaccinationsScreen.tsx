import { useTranslation } from 'react-i18next';
import { InjectionCard } from '../../../components/health/InjectionCard';
import { ShowDayCard } from '../../../components/health/ShowDayCard';
import { StandingCard } from '../../../components/health/StandingCard';
import { Button, GoneScreen, List, Screen, Section, SettingsRow, Text } from '../../../components/kit';
import { NothingLogged } from '../../../components/sharing/NothingLogged';
import { useVaccinations } from '../../../hooks/health/useVaccinations';
import { useAccess } from '../../../hooks/useAccess';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { useRecord } from '../../../hooks/useRecords';
import { dotted } from '../../../utils/dotted';

export function VaccinationsScreen({ horseId }: { horseId: string }) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();
  const format = useFormat();
  const horse = useRecord('horses', horseId);
  const { profile, given, courses } = useVaccinations(horseId);
  const { has } = useAccess(horseId);
  if (!horse) return <GoneScreen title={t('vaccines.title')} />;

  const { name } = horse;
  const attestedOn = profile?.influenzaAttestedOn;
  const rules = profile?.ruleSet
    ? dotted(
        t(`vaccines.ruleSets.${profile.ruleSet}`),
        attestedOn && t('vaccines.attestedOn', { day: format.day(attestedOn) }),
      )
    : t('vaccines.rulesOffer', { name });
  const log = () =>
    navigation.navigate('CareEventForm', { horseIds: [horseId], type: 'vaccination', status: 'done' });

  // The rules come first, since the toast after a save would hide a verdict in their place.
  const header = (
    <>
      {has('manage') && (
        <SettingsRow
          icon="ribbon-outline"
          label={t('vaccines.rules')}
          detail={rules}
          onPress={() => navigation.navigate('CompetitionForm', { horseId })}
        />
      )}
      {courses.map((course) => (
        <StandingCard key={course.disease} horseId={horseId} course={course} />
      ))}
      {courses.length > 0 && (
        <>
          <Text variant="caption" className="px-1">
            {t('vaccines.disclaimer')}
          </Text>
          <ShowDayCard courses={courses} />
        </>
      )}
      {given.length > 0 && <Section title={t('vaccines.injections')} />}
    </>
  );

  return (
    <Screen
      title={t('vaccines.title')}
      subtitle={name}
      scroll={false}
      footer={has('log') && <Button icon="add" label={t('vaccines.add')} onPress={log} />}
    >
      <List
        header={header}
        items={given}
        keyOf={({ id }) => id}
        renderItem={(event) => <InjectionCard event={event} />}
        empty={
          <NothingLogged
            horseId={horseId}
            right="log"
            icon="needle"
            title={t('vaccines.emptyTitle')}
            body={t('vaccines.emptyBody', { name })}
          />
        }
      />
    </Screen>
  );
}
