import { fold } from '@licol/domain/common/text';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../kit';

const MOST_SHOWN = 8;

interface Props<Item> {
  items: readonly Item[];
  typed: string;
  onPick(item: Item): void;
}

/** Chips under a free-text field, narrowed by what is typed. */
export function Suggestions<Item extends { name: string }>({ items, typed, onPick }: Props<Item>) {
  const { t } = useTranslation('care');
  const shown = items.filter(({ name }) => fold(name).includes(fold(typed))).slice(0, MOST_SHOWN);
  if (shown.length === 0 || items.some(({ name }) => name === typed)) return null;
  return (
    <ChipRow scroll label={t('suggestions')}>
      {shown.map((item, index) => (
        <Chip key={index} label={item.name} onPress={() => onPick(item)} />
      ))}
    </ChipRow>
  );
}
