import { type FileColumns, type ImportSummary, limits } from '@pesantren/contract';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { CallError } from '../../services/callError';
import { chooseFile, type ChosenFile } from '../../services/chooseFile';
import { type Answers, NO_ANSWERS } from './answers';
import type { PreviewedImport } from './ImportPreview';

export type SendImport = (file: Uint8Array, dryRun: boolean, answers: Answers) => Promise<PreviewedImport>;

interface Reading extends ChosenFile, Partial<FileColumns> {
  /** Those that the preview was made with. */
  answers: Answers;
  /** None after a refusal that saying what the columns are can settle. */
  preview?: PreviewedImport;
}

export type Question = 'columns' | 'subjects';

/** The state of one import: the file, the open question with its unsent answers, and the result. */
export function useImport(send: SendImport) {
  const [reading, setReading] = useState<Reading>();
  const [question, setQuestion] = useState<Question>();
  const [draft, setDraft] = useState(NO_ANSWERS);
  const [stored, setStored] = useState<ImportSummary>();
  const { run, isBusy, error } = useAction(async (step: () => unknown) => step(), { showsError: true });

  async function read({ name, bytes }: ChosenFile, answers: Answers) {
    setDraft(answers);
    try {
      const preview = await send(bytes, true, answers);
      setReading({ name, bytes, answers, preview, columns: preview.columns, sheets: preview.sheets });
      setQuestion(preview.matches?.some(({ outcome }) => outcome === 'unmatched') ? 'subjects' : undefined);
    } catch (refusal) {
      const { columns, sheets } = (
        refusal instanceof CallError ? refusal.details : {}
      ) as Partial<FileColumns>;
      if (columns) {
        setReading({ name, bytes, answers, columns, sheets });
        setQuestion('columns');
      }
      throw refusal;
    }
  }

  async function choose() {
    const file = await chooseFile(limits.importBytes);
    if (!file) return;
    setReading(undefined);
    await read(file, NO_ANSWERS);
  }

  /** From a question back to its preview, and from there to the start. */
  function cancel() {
    if (question && reading?.preview && !reading.preview.wrong) setDraft(reading.answers);
    else setReading(undefined);
    setQuestion(undefined);
  }

  return {
    reading,
    question,
    draft,
    stored,
    isBusy,
    error,
    setDraft,
    ask: setQuestion,
    choose: () => run(choose),
    cancel: () => run(cancel),
    check: () => run(() => reading && read(reading, draft)),
    store: () => run(async () => reading && setStored(await send(reading.bytes, false, reading.answers))),
  };
}
