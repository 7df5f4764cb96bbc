import type { PlannedRoute } from '@licol/domain/safety/backBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFallWatchSwitch, usePocket } from '../../hooks/safety/useFallWatch';
import { useLapsedWarning, useLiveShare } from '../../hooks/safety/useLiveShare';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMemberAction } from '../../hooks/useMemberAction';
import { IconButton, Notice, SwitchRow } from '../kit';
import { BackByRow } from './BackByRow';

function FallDetectionRow() {
  const { t } = useTranslation(['safety', 'common']);
  const asMember = useMemberAction();
  const { status, isOn, setOn, cannotNotify, isTooQuiet, openSettings } = useFallWatchSwitch();
  const navigation = useAppNavigation();
  const pocket = usePocket();
  return (
    <>
      <Notice message={status === 'paused' && t('watch.paused')} />
      <View className="flex-row items-center gap-3">
        {pocket.isNeeded ? (
          <IconButton variant="onDark" icon="lock-closed" label={t('pocket.title')} onPress={pocket.cover} />
        ) : (
          <IconButton
            variant="onDark"
            icon="people"
            label={t('contacts.title')}
            onPress={asMember(() => navigation.navigate('EmergencyContacts'))}
          />
        )}
        <View className="flex-1">
          <SwitchRow
            onDark
            label={t('watch.label')}
            detail={t(`watch.status.${status}`)}
            value={isOn}
            onChange={asMember(setOn)}
          />
        </View>
      </View>
      <Notice
        tone="warning"
        message={cannotNotify && t('watch.cannotNotify')}
        action={{ label: t('common:openSettings'), onPress: openSettings }}
      />
      <Notice tone="warning" icon="volume-mute" message={isTooQuiet && t('watch.tooQuiet')} />
    </>
  );
}

function LiveShareRow() {
  const { t } = useTranslation('safety');
  const asMember = useMemberAction();
  const navigation = useAppNavigation();
  const { share, description, start, stop } = useLiveShare();
  const showLink = () => navigation.navigate('LiveShare');
  return (
    <View className="flex-row items-center gap-3">
      <IconButton variant="onDark" icon="link" label={t('share.showLink')} onPress={asMember(showLink)} />
      <View className="flex-1">
        <SwitchRow
          onDark
          label={t('share.title')}
          detail={description}
          value={!!share}
          onChange={asMember((on: boolean) => (on ? start().then(showLink) : stop()))}
        />
      </View>
    </View>
  );
}

export function RideSafetyControls({ route }: { route?: PlannedRoute | null }) {
  return (
    <View className="gap-2">
      <Notice message={useLapsedWarning()} />
      <FallDetectionRow />
      <LiveShareRow />
      <BackByRow route={route} />
    </View>
  );
}
