import type { PlannedRoute } from '@licol/domain/safety/backBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBackBy, useBackByTime } from '../../hooks/safety/useBackBy';
import { useFormat } from '../../hooks/useFormat';
import { useMemberAction } from '../../hooks/useMemberAction';
import { Icon, IconButton, Notice, SwitchRow, Text } from '../kit';

function TimeStepper({ time }: { time: number }) {
  const { t } = useTranslation('safety');
  const format = useFormat();
  const { sunset, earlier, later } = useBackByTime(time);
  const isAfterDark = !!sunset && time > sunset;
  return (
    <View className="flex-row items-center gap-2 rounded-full bg-body p-1.5">
      <IconButton variant="onDark" icon="remove" label={t('backBy.earlier')} {...earlier} />
      <View accessible aria-live="polite" className="flex-1 items-center">
        <Text variant="title" color="white">
          {format.time(time)}
        </Text>
        {!!sunset && (
          <Text variant="caption" color={isAfterDark ? 'brand' : 'skeleton'} className="text-center">
            {t(isAfterDark ? 'backBy.afterSunset' : 'backBy.sunset', { time: format.time(sunset) })}
          </Text>
        )}
      </View>
      <IconButton variant="onDark" icon="add" label={t('backBy.later')} {...later} />
    </View>
  );
}

export function BackByRow({ route }: { route?: PlannedRoute | null }) {
  const { t } = useTranslation('safety');
  const asMember = useMemberAction();
  const { time, description, obstacle, setOn, remedies } = useBackBy(route);
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="w-12 items-center">
          <Icon name="alarm" size={26} color={time === null ? 'faint' : 'brand'} />
        </View>
        <View className="flex-1">
          <SwitchRow
            onDark
            label={t('backBy.label')}
            detail={description}
            value={time !== null}
            onChange={asMember(setOn)}
          />
        </View>
      </View>
      {time !== null && <TimeStepper time={time} />}
      <Notice
        tone={obstacle === 'nobody' ? 'danger' : 'warning'}
        message={obstacle && t(`backBy.${obstacle}`)}
        action={obstacle ? remedies[obstacle] : undefined}
      />
    </>
  );
}
