import { TRADES } from '@licol/domain/care/practitioner';
import { useTranslation } from 'react-i18next';
import type { MapBrowser } from '../../hooks/map/useMapBrowser';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useMemberAction } from '../../hooks/useMemberAction';
import { LoadingCards } from '../kit';
import { SheetError, SheetMessage } from './SheetMessage';

/** Says why the list is empty, and what to do about it. */
export function NearbyEmpty({ browser }: { browser: MapBrowser }) {
  const { t } = useTranslation(['map', 'common']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const asMember = useMemberAction();
  const { origin, rider, answer, category, widerRadius } = browser;

  if (!origin && !rider.locating) {
    const isDenied = rider.permission === 'denied';
    return (
      <SheetMessage
        title={t('empty.whereTitle')}
        body={t(isDenied ? 'location.denied' : 'location.notFound')}
        actions={[
          { label: t('search.open'), icon: 'search', onPress: () => navigation.navigate('MapSearch') },
          isDenied && { label: t('common:openSettings'), onPress: rider.openSettings },
        ]}
      />
    );
  }
  if (browser.error) return <SheetError error={browser.error} onRetry={browser.retry} />;
  if (!answer) return <LoadingCards />;
  if (answer.items.length > 0) {
    const actions = [{ label: t('empty.clearFilters'), onPress: () => browser.setFilter({}) }];
    return <SheetMessage title={t('empty.filteredTitle')} body={t('empty.filteredBody')} actions={actions} />;
  }
  if (browser.fromPhone)
    return <SheetMessage title={t('empty.offlineTitle')} body={t('empty.offlineBody')} />;
  if (answer.covered === false) {
    const actions = [{ label: t('empty.seeRegions'), onPress: () => navigation.navigate('DataCredits') }];
    return (
      <SheetMessage title={t('empty.uncoveredTitle')} body={t('empty.uncoveredBody')} actions={actions} />
    );
  }

  const trade = TRADES.find((each) => each === category) ?? 'other';
  return (
    <SheetMessage
      title={t('empty.noneTitle', { radius: format.distance(browser.radius) })}
      body={t(category === 'paths' ? 'empty.noPaths' : browser.equine ? 'empty.noEquine' : 'empty.noPlaces')}
      actions={[
        !!widerRadius && {
          label: t('widen', { radius: format.distance(widerRadius) }),
          onPress: () => browser.refine({ radius: widerRadius }),
        },
        category !== 'paths' && {
          label: t('empty.addOwn'),
          onPress: asMember(() => navigation.navigate('PractitionerForm', { trade })),
        },
      ]}
    />
  );
}
