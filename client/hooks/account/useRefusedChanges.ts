import { inLanguage } from '@licol/domain/common/language';
import { collectionNames, defaultsOf, fileIdsOf, type Fields } from '@licol/domain/records/collections';
import { omit, pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { GONE, type QueuedEdit } from '../../stores/sync/batch';
import type { NamedLoss } from '../../stores/sync/lostEntries';
import type { Job } from '../../stores/sync/outbox';
import { isWorthRetrying } from '../../stores/sync/recordQueue';
import { recordNames, type RecordNames } from '@licol/domain/records/names';
import { changeWords } from '../../utils/changeWords';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';
import { useFailedJobs } from '../useOutbox';
import { useStores, useUser } from '../useStores';

export interface RefusedChange {
  id: string;
  cause: 'refused' | 'stuck' | 'lost';
  title: string;
  detail: string;
  reason: string;
  lines: { field: string; label: string; value: string; kept?: string }[];
  dismiss(): unknown;
  /** Sends it again, or puts the rider's value back. Missing when that cannot work. */
  insist?(): unknown;
}

/** All that was entered on this phone and is not on the server: refused, stuck, or lost to another phone. */
export function useRefusedChanges(): RefusedChange[] {
  const { t, i18n } = useTranslation('account');
  const { outbox, records, profile, lostEntries } = useStores();
  const { confirm, failed } = useFeedback();
  const format = useFormat();
  const user = useUser();
  const jobs = useFailedJobs();
  const losses = useStore(lostEntries.state, ({ entries }) => entries);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => records.subscribe(redraw), [records]);
  const words = changeWords(i18n, format, records.get);

  function namesOfFile(mediaId: string): RecordNames {
    for (const name of collectionNames) {
      const holder = records.list(name).find((record) => fileIdsOf(name, record).includes(mediaId));
      if (holder) return recordNames(records.get, name, holder);
    }
    return {};
  }

  /** A visit has no horse or kind of its own, and is known by its events. */
  function headingOf(collection: string, id: string, names: RecordNames) {
    const events = collection === 'visits' ? records.where('careEvents', 'visitId', id) : [];
    const name = events
      .map(({ horseId }) => records.get('horses', horseId)?.name)
      .sort()
      .join(', ');
    return words.headingOf(collection, {
      ...(events[0] && { horses: { name }, careEvents: events[0] }),
      ...names,
    });
  }

  function describeEdit(edit: QueuedEdit) {
    const { collection, id } = edit;
    const { fields = {}, implied = [] } = edit as { fields?: Fields; implied?: string[] };
    const names =
      edit.names ?? recordNames(records.get, collection, { ...records.get(collection, id), ...fields });
    const heading = headingOf(collection, id, names);
    if (edit.action === 'delete')
      return { ...heading, detail: `${t('changes.deletion')} · ${heading.detail}`, lines: [] };
    const entered =
      edit.action === 'update'
        ? omit(fields, implied)
        : pickBy(fields, (value, field) => !isEqual(value, defaultsOf(collection)[field]));
    return { ...heading, lines: words.linesOf(collection, entered) };
  }

  function describeJob({ kind, payload }: Job) {
    if (kind === 'record') return describeEdit(payload as QueuedEdit);
    const { fields = {}, mediaId } = payload as { fields?: Fields; mediaId?: string };
    return {
      ...words.headingOf(kind, mediaId ? namesOfFile(mediaId) : {}),
      lines: words.linesOf(
        kind,
        pickBy(fields, (value) => value !== null),
      ),
    };
  }

  function fromJob(job: Job): RefusedChange {
    const { id, refusal } = job;
    const question = {
      title: t('changes.discardTitle'),
      body: t('changes.discardBody'),
      label: t('changes.discard'),
    };
    return {
      id,
      ...describeJob(job),
      cause: refusal ? 'refused' : 'stuck',
      reason: refusal ? inLanguage(refusal, format.language) : t('changes.stuck'),
      async dismiss() {
        // A stuck change is still on the rider's screens, and may yet get through.
        if (refusal || (await confirm({ ...question, icon: 'trash', destructive: true })))
          await outbox.discard([id]).catch(failed);
      },
      insist: isWorthRetrying(job) ? () => outbox.retry(id).catch(failed) : undefined,
    };
  }

  function fromLoss({ id, collection, recordId, fields, names }: NamedLoss): RefusedChange {
    const kept = collection === 'profile' ? { ...user } : records.get(collection, recordId);
    const putBack = () =>
      collection === 'profile' ? profile.change(fields) : records.update(collection, recordId, fields);
    const movesDoneVisit =
      collection === 'visits' && records.get(collection, recordId)?.isDone && !('sharedCost' in fields);
    const dismiss = () => lostEntries.dismiss(id).catch(failed);
    return {
      id,
      ...headingOf(collection, recordId, names),
      cause: 'lost',
      reason: kept
        ? t(movesDoneVisit ? 'changes.alreadyDone' : 'changes.lost')
        : inLanguage(GONE, format.language),
      lines: words.linesOf(collection, fields, movesDoneVisit ? undefined : kept),
      dismiss,
      insist: kept && !movesDoneVisit ? () => putBack().then(dismiss, failed) : undefined,
    };
  }

  return [...jobs.map(fromJob), ...losses.map(fromLoss)];
}
