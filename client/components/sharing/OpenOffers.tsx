import { isKept, type Horse } from '@licol/domain/care/horse';
import { hasAccess } from '@licol/domain/sharing/member';
import { useTranslation } from 'react-i18next';
import { useTreatmentWords } from '../../hooks/health/useTreatments';
import { useCareLinks } from '../../hooks/sharing/useCareLinks';
import { useOpenInvitations } from '../../hooks/sharing/useInvitations';
import { useTermsWords } from '../../hooks/sharing/useMembers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { dotted } from '../../utils/dotted';
import { CareRow, RowAction, Rows } from '../care/CareRow';
import { Notice, SettingsRow } from '../kit';

/** For the owner: the invitations and links that give access to a horse, and the ways to make more. */
export function OpenOffers({ horse }: { horse: Horse }) {
  const { t } = useTranslation(['sharing', 'common']);
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const termsWords = useTermsWords();
  const words = useTreatmentWords();
  const { id: horseId } = horse;
  const { invitations, error, refetch, withdraw } = useOpenInvitations(horseId);
  const careLinks = useCareLinks();
  const now = useNow();
  const links = (careLinks.data ?? []).filter(
    (link) => link.horseIds.includes(horseId) && hasAccess(link, now),
  );
  return (
    <>
      {invitations.length + links.length > 0 && (
        <Rows>
          {links.map((link) => (
            <CareRow
              key={link.id}
              icon="link"
              title={link.name}
              detail={dotted(t('link.short'), words.days(link))}
              onPress={() => navigate('CareLink', { linkId: link.id })}
            />
          ))}
          {invitations.map((invitation) => (
            <CareRow
              key={invitation.id}
              icon="mail-outline"
              title={t(invitation.role === 'owner' ? 'handOver.waiting' : 'invite.waiting')}
              detail={termsWords(invitation)}
              status={t('invite.expires', { day: format.date(invitation.expiresAt, 'short') })}
            >
              <RowAction
                icon="close"
                label={t('withdraw')}
                subject={termsWords(invitation)}
                onPress={() => withdraw(invitation.id)}
              />
            </CareRow>
          ))}
        </Rows>
      )}
      <Notice
        tone="warning"
        icon="cloud-offline"
        message={!!(error ?? careLinks.error) && t('people.unchecked')}
        action={{ label: t('common:retry'), onPress: () => Promise.all([refetch(), careLinks.refetch()]) }}
      />
      {isKept(horse) && (
        <>
          <SettingsRow
            tone="brand"
            icon="person-add-outline"
            label={t('invite.title')}
            detail={t('invite.purpose')}
            onPress={() => navigate('Invite', { horseId })}
          />
          <SettingsRow
            tone="brand"
            icon="link"
            label={t('link.title')}
            detail={t('link.purpose')}
            onPress={() => navigate('CareLinkForm', { horseId })}
          />
        </>
      )}
    </>
  );
}
