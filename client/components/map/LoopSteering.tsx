import type { LatLng } from '@licol/domain/common/geo';
import type { RoutePart } from '@licol/domain/map/alongRoute';
import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLabels } from '../../hooks/map/useLabels';
import type { LoopFinder } from '../../hooks/map/useLoopFinder';
import { useAddNote, useAlwaysAvoid } from '../../hooks/map/usePathNotes';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { Button, Chip, ChipRow } from '../kit';
import type { ButtonProps } from '../kit/Button';

/** A tapped point, and the part of the chosen loop under it. */
export interface Spot {
  at: LatLng;
  part?: RoutePart;
}

export function SpotActions({
  finder,
  spot: { at, part },
  onDone,
}: {
  finder: LoopFinder;
  spot: Spot;
  onDone(): void;
}) {
  const { t } = useTranslation('map');
  const labels = useLabels();
  const { done } = useFeedback();
  const always = useAlwaysAvoid();
  const addNote = useAddNote();
  const { steer, start, chosen, variant, avoid = [] } = finder;
  const path = part && { ...at, name: labels.part(part), wayIds: part.wayIds };

  function moveStart() {
    steer({ start: { ...at, name: null } });
    done(t('loop.startMoved'), async () => steer({ start, chosen, variant }));
  }
  const button = ({ onPress, ...props }: ButtonProps) => (
    <Button
      small
      variant="quiet"
      className="grow basis-[45%]"
      {...props}
      onPress={() => {
        onDone();
        onPress();
      }}
    />
  );
  const main = { variant: 'main', className: 'w-full' } as const;

  return (
    <View className="flex-row flex-wrap gap-2">
      {path
        ? button({
            ...main,
            icon: 'ban',
            label: t('avoid.once'),
            onPress: () => steer({ avoid: [...avoid, path] }),
          })
        : button({ ...main, icon: 'location', label: t('steer.through'), onPress: () => steer({ via: at }) })}
      {path && button({ className: 'w-full', label: t('avoid.always'), onPress: () => always.avoid(path) })}
      {button({ label: t('steer.startHere'), onPress: moveStart })}
      {button({ label: t('note.add'), onPress: () => addNote(at) })}
    </View>
  );
}

/** What the rider has asked of this ride. A tap takes one back. */
export function SteeringChips({ finder: { via, rules, avoid = [], steer } }: { finder: LoopFinder }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const isToday = rules.day === useToday();
  const chips = compact([
    !isToday && { label: format.day(rules.day, 'weekday'), onPress: () => steer({ day: undefined }) },
    via && { label: t('steer.viaPoint'), onPress: () => steer({ via: undefined }) },
    ...avoid.map((path) => ({
      label: t('avoid.without', { name: path.name }),
      onPress: () => steer({ avoid: avoid.filter((each) => each !== path) }),
    })),
  ]);
  if (chips.length === 0) return null;
  return (
    <ChipRow scroll label={t('steer.asked')}>
      {chips.map((chip, index) => (
        <Chip key={index} icon="close" {...chip} />
      ))}
    </ChipRow>
  );
}
