import { InvalidInput } from '@licol/domain/common/validation';
import { MAX_IMPORT_BYTES } from '@licol/domain/history/import/columns';
import type { ImportPlan } from '@licol/domain/history/import/plan';
import type { Answers } from '@licol/domain/history/import/questions';
import { readWorkbook, type Sheet } from '@licol/domain/history/import/workbook';
import type { Import } from '@licol/domain/history/importRecord';
import { useEffect, useRef, useState } from 'react';
import { previewImport, saveImport, undoImport } from '../../stores/history/imports';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useStores } from '../useStores';
import { useWording } from './useWording';

type Work = 'reading' | 'saving' | 'undoing';

interface ChosenFile {
  name: string;
  sheets: Sheet[];
}

const NO_ANSWERS: Answers = new Map();
const PROGRESS_STEPS = 25;

export function useCareImport() {
  const { t, format } = useWording();
  const navigation = useAppNavigation();
  const stores = useStores();
  const { records, devices, outbox } = stores;
  const { done, failed, confirm } = useFeedback();
  const [preview, setPreview] = useState<{ file: ChosenFile; plan: ImportPlan }>();
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const [work, setWork] = useState<Work>();
  const [share, setShare] = useState(0);
  const planning = useRef<AbortController>(null);
  const isStale = useRef(false);

  useEffect(() => records.subscribe(() => void (isStale.current = true)), [records]);
  useEffect(() => () => planning.current?.abort(), []);

  async function withProgress<Result>(
    kind: Work,
    run: (onProgress: (share: number) => void) => Promise<Result>,
  ) {
    try {
      return await run((exact) => {
        setWork(kind);
        setShare(Math.floor(exact * PROGRESS_STEPS) / PROGRESS_STEPS);
      });
    } finally {
      setWork(undefined);
    }
  }

  /** Null when a later answer has started another. */
  async function replan(file: ChosenFile, given: Answers) {
    planning.current?.abort();
    const { signal } = (planning.current = new AbortController());
    isStale.current = false;
    try {
      const plan = await withProgress('reading', (onProgress) =>
        previewImport(stores, file.sheets, { language: format.language, answers: given, onProgress, signal }),
      );
      setPreview({ file, plan });
      planning.current = null;
      return plan;
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    }
  }

  async function chooseFile() {
    // Another phone may have imported the same file.
    void outbox.syncRecords();
    // Android labels a file by where it came from, so none is filtered out.
    const picked = await devices.pickers.document(['*/*']);
    if (!picked) return;
    setPreview(undefined);
    setAnswers(NO_ANSWERS);
    if (picked.size > MAX_IMPORT_BYTES)
      throw new InvalidInput(t('import.tooLarge', { megabytes: MAX_IMPORT_BYTES / 1024 / 1024 }));
    const sheets = await withProgress('reading', async (onProgress) => {
      onProgress(0);
      return readWorkbook(await picked.bytes());
    });
    await replan({ name: picked.name, sheets }, NO_ANSWERS);
  }

  async function save() {
    const { file, plan: shown } = preview!;
    const plan = isStale.current || planning.current ? await replan(file, answers) : shown;
    const count = plan ? plan.added.length + plan.completed.length : 0;
    if (!plan || count === 0) return;
    await withProgress('saving', (onProgress) => saveImport(stores, plan, file.name, onProgress));
    if (navigation.isFocused()) navigation.replace('History', {});
    done(t('import.done', { count }), () => undoImport(stores, plan.id));
  }

  async function undo({ id, fileName }: Import) {
    const question = {
      title: t('import.undoTitle'),
      body: t('import.undoBody', { fileName }),
      cancelLabel: t('import.keep'),
    };
    if (!(await confirm({ ...question, label: t('import.undoNow'), destructive: true }))) return;
    await withProgress('undoing', (onProgress) => undoImport(stores, id, onProgress));
    done(t('import.undone'));
  }

  const { run, busy, error } = useAction((action: () => Promise<void>) => action());
  return {
    preview,
    answers,
    busy,
    error,
    progress: work && { label: t(`import.working.${work}`), share },
    choose: () => run(chooseFile),
    save: () => run(save),
    undo: (earlier: Import) => run(() => undo(earlier)),
    answer(key: string, value: string) {
      if (busy) return;
      const given = new Map(answers).set(key, value);
      setAnswers(given);
      replan(preview!.file, given).catch(failed);
    },
  };
}
