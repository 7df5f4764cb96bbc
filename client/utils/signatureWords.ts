import { dayOf, type Day } from '@licol/domain/common/time';
import type { Signature } from '@licol/domain/sharing/signature';
import { compact } from 'es-toolkit/array';
import type { i18n as I18n } from 'i18next';
import type { Format } from './format';

export type Signed = Signature & { markedAt?: string | null };

/** Words who did something and when: "Camille, 08:04". The day is left out when it is `knownDay`. */
export const signatureWords =
  (i18n: I18n, format: Format, accountId: string | null) =>
  ({ doneBy, doneByName, doneAt, markedAt }: Signed, knownDay?: Day) => {
    const who =
      doneBy && doneBy === accountId ? i18n.t('sharing:you') : (doneByName ?? i18n.t('sharing:someone'));
    const at = markedAt ?? doneAt;
    if (!at) return who;
    return compact([
      who,
      dayOf(at, format.zone) !== knownDay && format.date(at, 'short'),
      format.time(at),
    ]).join(', ');
  };
