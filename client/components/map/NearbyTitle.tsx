import { FIRST_WISH } from '@licol/domain/map/loopWish';
import { useTranslation } from 'react-i18next';
import type { MapBrowser } from '../../hooks/map/useMapBrowser';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../kit';
import { SheetTitle } from './SheetTitle';

export function NearbyTitle({ browser }: { browser: MapBrowser }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { origin, category, answer, features, filter } = browser;
  // An answer that was cut short reaches only as far as its last item.
  const reach = answer?.nextCursor ? answer.items.at(-1)!.distanceM : browser.radius;
  const found = t(browser.fromPhone ? 'onThisPhone' : 'within', {
    total: format.number(features.length),
    radius: format.distance(reach),
  });

  return (
    <SheetTitle title={t(`headings.${category}`)} detail={features.length > 0 ? found : undefined}>
      {category === 'paths' && origin && answer?.covered !== false && (
        <Button
          small
          className="max-w-[60%]"
          label={t('loop.find')}
          onPress={() =>
            navigation.navigate('Loops', {
              start: { lat: origin.lat, lng: origin.lng, name: origin.name },
              wish: { ...FIRST_WISH, mode: filter.mode ?? FIRST_WISH.mode },
            })
          }
        />
      )}
    </SheetTitle>
  );
}
