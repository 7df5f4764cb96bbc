import type { HorseMember } from '@licol/domain/sharing/member';
import { useTranslation } from 'react-i18next';
import { CareRow, Rows } from '../../../components/care/CareRow';
import { Button, GoneScreen, Notice, Screen, Section, SettingsRow } from '../../../components/kit';
import { HorseRemindersRow } from '../../../components/sharing/HorseRemindersRow';
import { OpenOffers } from '../../../components/sharing/OpenOffers';
import { useOwnerName } from '../../../hooks/care/useHorses';
import { useDeeds } from '../../../hooks/sharing/useActivity';
import { useEndAccess, useMembers, useTermsWords } from '../../../hooks/sharing/useMembers';
import { useAccess } from '../../../hooks/useAccess';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRecord } from '../../../hooks/useRecords';
import { dotted } from '../../../utils/dotted';

function LeaveButton({ member }: { member: HorseMember }) {
  const { t } = useTranslation('sharing');
  const leave = useEndAccess(member, useAppNavigation().popToTop);
  return (
    <>
      <Notice message={leave.error} />
      <Button small variant="destructive" label={t('leave.action')} busy={leave.busy} onPress={leave.run} />
    </>
  );
}

/** Who has access to a horse. */
export function PeopleScreen({ horseId }: { horseId: string }) {
  const { t } = useTranslation('sharing');
  const { navigate } = useAppNavigation();
  const { has, userId } = useAccess(horseId);
  const termsWords = useTermsWords();
  const horse = useRecord('horses', horseId);
  const owner = useOwnerName(horseId);
  const members = useMembers(horseId);
  const hasDeeds = useDeeds().some(({ record }) => record.horseId === horseId);
  const own = members.find((member) => member.userId === userId);
  if (!horse) return <GoneScreen title={t('people.title')} />;

  return (
    <Screen title={t('people.title')} subtitle={horse.name}>
      <Section title={t('people.access')}>
        <Rows>
          <CareRow
            icon="key"
            tone="brand"
            title={owner}
            detail={dotted(has('own') && t('you'), t('roles.owner'))}
          />
          {members.map((member) => (
            <CareRow
              key={member.id}
              icon="person"
              title={member.displayName}
              detail={dotted(member === own && t('you'), termsWords(member))}
              onPress={has('own') ? () => navigate('Member', { memberId: member.id }) : undefined}
            />
          ))}
        </Rows>
        {has('own') && <OpenOffers horse={horse} />}
      </Section>
      {(members.length > 0 || hasDeeds) && (
        <Section title={t('people.together')}>
          <HorseRemindersRow horseId={horseId} label={t('reminders.title')} />
          <SettingsRow
            icon="time-outline"
            label={t('activity.title')}
            onPress={() => navigate('Activity', { horseId })}
          />
        </Section>
      )}
      {own ? (
        <LeaveButton member={own} />
      ) : (
        <Section title={t('handOver.sold')}>
          <SettingsRow
            icon="swap-horizontal"
            label={t('handOver.action', { horse: horse.name })}
            detail={t('handOver.purpose')}
            onPress={() => navigate('HandOver', { horseId })}
          />
        </Section>
      )}
    </Screen>
  );
}
