import type { Color } from '../../constants/tokens';

export const TONES = {
  neutral: { fill: 'bg-hairline', text: 'subtle' },
  brand: { fill: 'bg-brand', text: 'ink' },
  dark: { fill: 'bg-ink', text: 'brand' },
  danger: { fill: 'bg-danger-tint', text: 'danger' },
  warning: { fill: 'bg-warning-tint', text: 'warning' },
  success: { fill: 'bg-success-tint', text: 'success' },
  info: { fill: 'bg-info-tint', text: 'info' },
} satisfies Record<string, { fill: string; text: Color }>;

export type Tone = keyof typeof TONES;
