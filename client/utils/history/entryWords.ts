import { careName } from '@licol/domain/care/names';
import { toCents } from '@licol/domain/common/money';
import { shareOf } from '@licol/domain/history/expense';
import { entryDay, type Entry } from '@licol/domain/history/timeline';
import { dotted } from '../dotted';
import type { Wording } from './wording';

interface Words {
  title: string;
  /** Who came, or what sort of thing it is. */
  detail?: string | null;
  notes?: string | null;
  value?: string | null;
  /** Apart from the rest, so that a print can leave it out. */
  cost?: string | null;
  warning?: string | null;
}

function wordsOf(entry: Entry, wording: Wording, horseId?: string): Words {
  const { t, format } = wording;
  const { kind, record } = entry;
  switch (kind) {
    case 'treatment':
      return { title: record.product, notes: `${wording.doses(record)}\n${wording.course(record)}` };
    case 'episode':
      return { title: record.title, notes: wording.episodeSpan(record) };
    case 'journal':
      return { title: t(record.mediaId ? 'journal.photo' : 'journal.note'), notes: record.notes };
    case 'measurement':
      return { title: wording.readingName(record), value: wording.reading(record), notes: record.notes };
    case 'paper':
      return { title: wording.paperTitle(record), detail: record.title && wording.paper(record.kind) };
    case 'expense': {
      const { payment } = entry;
      const isShare = horseId && payment.horseIds.length > 1;
      return {
        title: wording.expenseTitle(record),
        cost: wording.cents(isShare ? shareOf(payment, horseId) : toCents(payment.amount)),
        detail: isShare ? t('expenses.shareOf', { amount: format.money(payment.amount) }) : null,
        notes: record.notes,
      };
    }
    default: {
      const { status, cost, eggsPerGram } = record;
      return {
        title: careName(record, format.language),
        detail: wording.practitioner(record),
        value: eggsPerGram === null ? null : wording.reading({ kind: 'egg_count', value: eggsPerGram }),
        cost: status === 'done' && cost ? format.money(cost) : null,
        notes: dotted(
          wording.diseases(record),
          record.product !== record.title && record.product,
          record.notes,
        ),
        warning: status === 'done' ? null : t(`care:statuses.${status}`),
      };
    }
  }
}

/** An entry in words, the same in a list and on paper. With `horseId`, a shared expense shows that horse's part. */
export function entryWords(entry: Entry, wording: Wording, horseId?: string) {
  const words = wordsOf(entry, wording, horseId);
  return { ...words, notes: words.notes ?? '', day: entryDay(entry, wording.format.zone) };
}
