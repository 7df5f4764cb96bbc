import type { SectionProps } from './sectionProps';

export function RideSection(_props: SectionProps) {
  return null;
}
