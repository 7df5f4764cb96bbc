import type { SectionProps } from './sectionProps';

export function MailSection(_props: SectionProps) {
  return null;
}
