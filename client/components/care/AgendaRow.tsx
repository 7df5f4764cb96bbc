import type { AgendaItem } from '@licol/domain/care/agenda';
import { DueRow } from './DueRow';
import { VisitRow } from './VisitRow';

export function AgendaRow({ item }: { item: AgendaItem }) {
  return item.visit ? <VisitRow visit={item.visit} /> : <DueRow group={item.due} />;
}
