import { LOOP_MODES, type LoopMode } from '@licol/domain/loops/loop';
import { useTranslation } from 'react-i18next';
import { Chip } from '../kit';
import { MODE_ICONS } from './looks';

export function ModeChips({ mode, onChange }: { mode: LoopMode; onChange(mode: LoopMode): void }) {
  const { t } = useTranslation('map');
  return LOOP_MODES.map((each) => (
    <Chip
      key={each}
      role="radio"
      icon={MODE_ICONS[each]}
      label={t(`modes.${each}`)}
      chosen={each === mode}
      onPress={() => onChange(each)}
    />
  ));
}
