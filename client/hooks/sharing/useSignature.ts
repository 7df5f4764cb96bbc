import type { Day } from '@licol/domain/common/time';
import { signatureWords, type Signed } from '../../utils/signatureWords';
import { useFormat } from '../useFormat';
import { useRecords } from '../useRecords';
import { useStores } from '../useStores';

/** Words who did something and when. Nothing for what the rider did for a horse that is theirs alone. */
export function useSignature() {
  const { accountId, i18n } = useStores();
  const members = useRecords('horseMembers');
  const words = signatureWords(i18n, useFormat(), accountId);
  return (record: Signed & { horseId?: string | null }, knownDay?: Day) =>
    !!record.doneAt &&
    (record.doneBy !== accountId || members.some(({ horseId }) => horseId === record.horseId)) &&
    words(record, knownDay);
}
