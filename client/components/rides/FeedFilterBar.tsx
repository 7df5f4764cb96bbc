import { FEED_SORTS } from '@licol/domain/rides/ride';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LENGTHS, RADII_KM, type FeedChoices } from '../../hooks/rides/useFeedFilters';
import { dotted } from '../../utils/dotted';
import { ChoiceChips, Field, IconButton, Segments, SwitchRow, Text } from '../kit';

interface Props {
  choices: FeedChoices;
  choose(changes: Partial<FeedChoices>): void;
  hasCentre: boolean;
}

export function FeedFilterBar({ choices, choose, hasCentre }: Props) {
  const { t } = useTranslation(['rides', 'places']);
  const [open, setOpen] = useState(false);
  const { sort, radiusKm, length, horsesOnly } = choices;
  const lengths = Object.keys(LENGTHS) as FeedChoices['length'][];
  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {hasCentre ? (
            <Segments
              options={FEED_SORTS.map((value) => ({ value, label: t(`feed.${value}`) }))}
              value={sort}
              onChange={(value) => choose({ sort: value })}
            />
          ) : (
            <Text variant="title" role="heading">
              {t('feed.popular')}
            </Text>
          )}
        </View>
        <IconButton
          icon="options"
          label={t('feed.filters')}
          variant={open ? 'dark' : 'floating'}
          onPress={() => setOpen(!open)}
        />
      </View>
      {open && (
        <SwitchRow
          label={t('places:horsesOnly')}
          value={horsesOnly}
          onChange={(value) => choose({ horsesOnly: value })}
        />
      )}
      {open && hasCentre && (
        <Field label={t('feed.radius')}>
          <ChoiceChips
            scroll
            label={t('feed.radius')}
            options={RADII_KM.map((value) => ({ value, label: value ? `${value} km` : t('feed.anywhere') }))}
            value={radiusKm}
            onChange={(value) => choose({ radiusKm: value })}
          />
        </Field>
      )}
      {open ? (
        <Field label={t('feed.length')}>
          <ChoiceChips
            scroll
            label={t('feed.length')}
            options={lengths.map((value) => ({ value, label: t(`feed.lengths.${value}`) }))}
            value={length}
            onChange={(value) => choose({ length: value })}
          />
        </Field>
      ) : (
        <Text variant="label" className="px-1">
          {dotted(
            radiusKm ? t('feed.within', { radiusKm }) : t('feed.anywhere'),
            t(`feed.lengths.${length}`),
            horsesOnly && t('places:horsesOnly'),
          )}
        </Text>
      )}
    </>
  );
}
