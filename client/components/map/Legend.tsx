import { ACCESS_VALUES, type Access } from '@licol/domain/paths/way';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants/tokens';
import { Text } from '../kit';
import { TONES } from '../kit/tones';
import { HorseRouteSwatch } from '../places/HorseRoutes';
import { ACCESS_LINES } from './looks';
import { Row } from './Row';

export function AccessSwatch({ access }: { access: Access }) {
  const { color, width, dash } = ACCESS_LINES[access];
  return (
    <View aria-hidden className={`h-11 w-11 rounded-2xl ${TONES[color].fill}`}>
      <Svg width={44} height={44}>
        <Path d="M9 35L35 9" stroke={colors[color]} strokeWidth={width} strokeDasharray={dash} />
      </Svg>
    </View>
  );
}

export function Legend() {
  const { t } = useTranslation(['map', 'places']);
  return (
    <>
      {ACCESS_VALUES.map((access) => (
        <Row
          key={access}
          leading={<AccessSwatch access={access} />}
          title={t(`access.${access}`)}
          details={[t(`legend.${access}`)]}
        />
      ))}
      <Row
        leading={<HorseRouteSwatch />}
        title={t('places:horseRoute.title')}
        details={[t('places:horseRoute.legend')]}
      />
      <Text variant="caption">{t('signsPrevail')}</Text>
    </>
  );
}
