import type { Right } from '@licol/domain/sharing/roles';
import { useState } from 'react';
import { xor } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useHorses } from '../../hooks/care/useHorses';
import { Chip, ChipRow, Field } from '../kit';

const SHOWN_AT_FIRST = 6;

interface Props {
  label: string;
  value: string[];
  onChange(horseIds: string[]): void;
  error?: string;
  /** Only horses for which the rider has it are offered. */
  right?: Right;
}

export function HorsesField({ label, value, onChange, error, right }: Props) {
  const { t } = useTranslation('care');
  const { horses, archived } = useHorses(right);
  const [chosenAtFirst] = useState(value);
  const [room, setRoom] = useState(SHOWN_AT_FIRST);
  const isPinned = ({ id }: { id: string }) => chosenAtFirst.includes(id) || value.includes(id);
  const shown = horses.filter((horse, index) => index < room || isPinned(horse));
  const hasAll = horses.every(({ id }) => value.includes(id));
  return (
    <Field label={label} error={error}>
      <ChipRow label={label}>
        {[...shown, ...archived.filter(isPinned)].map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            chosen={value.includes(id)}
            onPress={() => onChange(xor(value, [id]))}
          />
        ))}
        {shown.length < horses.length && (
          <Chip
            label={t('home.more', { count: horses.length - shown.length })}
            onPress={() => setRoom(Infinity)}
          />
        )}
        {horses.length > 2 && !hasAll && (
          <Chip label={t('event.all')} onPress={() => onChange(horses.map(({ id }) => id))} />
        )}
      </ChipRow>
    </Field>
  );
}
