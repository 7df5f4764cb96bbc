import { View } from 'react-native';
import type { DateInputProps } from '../../client/device/pickers';

export function DateInput({
  mode,
  label,
  value,
  onChange,
  minimumDay,
  maximumDay,
  children,
}: DateInputProps) {
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        min={minimumDay}
        max={maximumDay ?? (mode === 'date' ? '2100-12-31' : undefined)}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          opacity: 0,
          cursor: 'pointer',
        }}
      />
    </View>
  );
}
