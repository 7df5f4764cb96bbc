import { Text as NativeText, type TextProps } from 'react-native';
import { colors, type Color } from '../../constants/tokens';

const VARIANTS = {
  figure: ['text-[32px] font-black tracking-tight', 'ink'],
  hero: ['text-[28px] leading-[33px] font-black italic tracking-tight', 'ink'],
  title: ['text-[20px] font-black tracking-tight', 'ink'],
  value: ['text-[17px] font-black', 'ink'],
  strong: ['text-[15px] font-bold', 'body'],
  body: ['text-[15px] leading-[21px]', 'body'],
  caption: ['text-[13px] leading-[18px] font-medium', 'subtle'],
  header: ['text-[14px] font-black uppercase tracking-[1.6px]', 'ink'],
  label: ['text-[11px] font-black uppercase tracking-[1.2px]', 'subtle'],
} as const;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: Color;
}

export function Text({ variant = 'body', color, className = '', style, ...props }: Props) {
  const [look, usualColor] = VARIANTS[variant];
  const isAlreadyLarge = variant === 'figure' || variant === 'hero';
  return (
    <NativeText
      maxFontSizeMultiplier={isAlreadyLarge ? 1.3 : 2}
      {...props}
      className={`${look} ${className}`}
      style={[{ color: colors[color ?? usualColor] }, style]}
    />
  );
}
