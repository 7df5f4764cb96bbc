import type { SectionProps } from './sectionProps';

export function SafetySection(_props: SectionProps) {
  return null;
}
