import { TRADES } from '@licol/domain/care/practitioner';
import { startingPlaces } from '@licol/domain/map/savedPlace';
import { useTranslation } from 'react-i18next';
import type { MapBrowser } from '../../hooks/map/useMapBrowser';
import { useIsInKeptArea } from '../../hooks/map/useOfflineArea';
import { useSuggestPlace } from '../../hooks/places/useSuggestions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useRecords } from '../../hooks/useRecords';
import { LoadingCards } from '../kit';
import { SAVED_PLACE_ICONS } from './looks';
import { SheetError, SheetMessage } from './SheetMessage';

/** Says why the list is empty, and what to do about it. */
export function NearbyEmpty({ browser }: { browser: MapBrowser }) {
  const { t } = useTranslation(['map', 'common', 'places']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const asMember = useMemberAction();
  const { origin, rider, answer, category, widerRadius } = browser;
  const isKept = useIsInKeptArea(origin);
  const suggest = useSuggestPlace(category === 'paths' ? undefined : category);
  const places = useRecords('savedPlaces');
  const usual = startingPlaces(places);
  const waysBack = (usual.length > 0 ? usual : places.slice(0, 2))
    .filter(({ id }) => id !== origin?.savedPlace?.id)
    .map(({ id, name, kind }) => ({
      label: name,
      spokenLabel: t('empty.backTo', { name }),
      icon: SAVED_PLACE_ICONS[kind],
      onPress: () => browser.choose({ savedPlaceId: id }),
    }));

  if (!origin && !rider.locating) {
    const isDenied = rider.permission === 'denied';
    return (
      <SheetMessage
        title={t('empty.whereTitle')}
        body={t(isDenied ? 'location.denied' : 'location.notFound')}
        actions={[
          ...waysBack,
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
  if (browser.fromPhone && isKept)
    return <SheetMessage title={t('empty.keptTitle')} body={t('empty.keptBody')} />;
  if (browser.fromPhone)
    return <SheetMessage title={t('empty.offlineTitle')} body={t('empty.offlineBody')} actions={waysBack} />;
  if (answer.covered === false) {
    const actions = [
      { label: t('empty.seeRegions'), onPress: () => navigation.navigate('DataCredits') },
      ...waysBack,
    ];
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
        category !== 'paths' && { label: t('places:suggest'), onPress: suggest },
        category !== 'paths' && {
          label: t('empty.addOwn'),
          onPress: asMember(() => navigation.navigate('PractitionerForm', { trade })),
        },
      ]}
    />
  );
}
