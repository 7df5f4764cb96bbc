import { useTranslation } from 'react-i18next';
import { useOpenLoopFinder } from '../../hooks/map/useLoopFinder';
import type { MapBrowser } from '../../hooks/map/useMapBrowser';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../kit';
import { SheetTitle } from './SheetTitle';

export function NearbyTitle({ browser }: { browser: MapBrowser }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const findLoop = useOpenLoopFinder();
  const { origin, category, answer, features } = browser;
  // An answer that was cut short reaches only as far as its last item.
  const reach = answer?.nextCursor ? answer.items.at(-1)!.distanceM : browser.radius;
  const found = t(browser.fromPhone ? 'onThisPhone' : 'within', {
    total: format.number(features.length),
    radius: format.distance(reach),
  });

  return (
    <SheetTitle title={t(`headings.${category}`)} detail={features.length > 0 ? found : undefined}>
      {category === 'paths' && origin && answer?.covered !== false && (
        <Button small className="max-w-[60%]" label={t('loop.find')} onPress={() => findLoop(origin)} />
      )}
    </SheetTitle>
  );
}
