import {
  checkImportSize,
  type ImportAnswers,
  type ImportQuestion,
  readWeightHistory,
  type WeighIn,
  type WeightHistory,
} from '@stepwell/domain';
import { useMutation } from '@tanstack/react-query';
import { useLogs, useLogStore, usePorts } from '../../../hooks/index.ts';
import { messageOf } from '../../../services/http.ts';
import { present } from '../../../services/present.ts';

export interface Preview extends WeightHistory {
  /** The entries for days that have none yet. */
  added: WeighIn[];
}

interface WeightImport {
  question?: ImportQuestion;
  preview?: Preview;
  error?: string;
  pickFile: () => void;
  answer: (answer: ImportAnswers) => void;
  save: () => void;
}

interface Source {
  text: string;
  answers: ImportAnswers;
}

/** The file is read on the device, and its weights are saved like any others. */
export function useWeightImport(): WeightImport {
  const { files } = usePorts();
  const logs = useLogStore();
  const logged = new Set(useLogs('weight').map(({ date }) => date));

  const pick = async (): Promise<Source | undefined> => {
    const file = await files.pick();
    if (!file) return undefined;
    checkImportSize(file.bytes);
    return { text: await file.text(), answers: present() };
  };

  const { data, error, mutate } = useMutation({
    async mutationFn(answered: Source | undefined) {
      const source = answered ?? (await pick().finally(() => files.clear()));
      return source && { ...source, reading: readWeightHistory(source.text, source.answers) };
    },
  });
  const reading = data?.reading;
  const preview =
    reading && 'entries' in reading
      ? { ...reading, added: reading.entries.filter(({ date }) => !logged.has(date)) }
      : undefined;

  return {
    question: reading && 'asks' in reading ? reading : undefined,
    preview,
    error: error ? messageOf(error) : undefined,
    pickFile: () => mutate(undefined),
    answer: answer => data && mutate({ text: data.text, answers: { ...data.answers, ...answer } }),
    save: () =>
      logs.saveAll('weight', preview?.added.map(entry => ({ ...entry, id: entry.date })) ?? []),
  };
}
