import type { LatLng } from '@licol/domain/common/geo';
import type { SavedPlace } from '@licol/domain/map/savedPlace';
import { matchesSearch, searchKey, type SearchResult } from '@licol/domain/places/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useNameSearch } from '../../hooks/map/useMapLookup';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { IconTile, LoadingCards, TextField } from '../kit';
import { CATEGORY_ICONS, SAVED_PLACE_ICONS } from './looks';
import { Row } from './Row';
import { SheetError, SheetMessage } from './SheetMessage';

interface Props {
  near: LatLng | null;
  autoFocus?: boolean;
  onChoose(result: SearchResult): void;
  /** With it, the rider's own places are listed and searched too. */
  onSavedPlace?(place: SavedPlace): void;
  /** Shown until something is typed. */
  children?: ReactNode;
}

export function NameSearch({ near, autoFocus, onChoose, onSavedPlace, children }: Props) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const { asked, answer, fromPhone, error, retry } = useNameSearch(typed, near);
  const savedPlaces = useRecords('savedPlaces').filter(
    ({ name, kind }) =>
      onSavedPlace && matchesSearch(searchKey(`${name} ${t(`saved.kinds.${kind}`)}`), searchKey(typed)),
  );

  function results() {
    if (error) return <SheetError error={error} onRetry={retry} />;
    if (!answer) return <LoadingCards count={2} />;
    if (answer.items.length + savedPlaces.length === 0)
      return (
        <SheetMessage
          title={t('search.noneTitle')}
          body={t(fromPhone ? 'search.noneOffline' : 'search.none')}
        />
      );
    return answer.items.map((result) => {
      const { id, kind, name, area, country, distanceM, place } = result;
      return (
        <Row
          key={id}
          leading={<IconTile name={place ? CATEGORY_ICONS[place.category] : 'location'} />}
          title={name}
          details={[
            kind === 'place' ? place && t(`unnamed.${place.category}`) : t(`localities.${kind}`),
            area && (place ? area : t('search.near', { town: area })),
            country,
          ]}
          trailing={distanceM === null ? null : format.distance(distanceM)}
          onPress={() => {
            Keyboard.dismiss();
            setTyped('');
            onChoose(result);
          }}
        />
      );
    });
  }

  return (
    <>
      <TextField
        icon="search"
        label={t('search.field')}
        placeholder={t('search.example')}
        value={typed}
        onChangeText={setTyped}
        autoFocus={autoFocus}
        autoCorrect={false}
        maxLength={100}
        enterKeyHint="search"
      />
      {!(typed && asked) && children}
      {savedPlaces.map((place) => (
        <Row
          key={place.id}
          leading={<IconTile name={SAVED_PLACE_ICONS[place.kind]} tone="brand" />}
          title={place.name}
          onPress={() => onSavedPlace!(place)}
        />
      ))}
      {!!typed && asked && results()}
    </>
  );
}
