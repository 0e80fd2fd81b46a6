import type { Upload } from '@domain/backend';
import { usePreventRemove } from '@react-navigation/native';
import {
  IMPORT_LIMITS,
  type ColumnChoices,
  type ImportAnswers,
  type ImportPreview,
  type Question,
} from '@turnout/core/imports/preview';
import { refuse } from '@turnout/core/refusal';
import { useDevice } from '@ui/shared/hooks/useRuntime';
import { useSession } from '@ui/shared/hooks/useSession';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { useErrorText } from '@ui/shared/i18n/useErrorText';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useRef, useState } from 'react';

type Request = {
  file: Upload | string;
  teamName?: string;
  answers?: Partial<Record<keyof ImportAnswers, string>>;
  columns?: ColumnChoices;
};

type Reading = { request: Request; preview: ImportPreview; question?: Question };

type ReadingState =
  | { step: 'choosing' | 'reading' }
  | { step: 'asking'; preview: ImportPreview; question: Question }
  | { step: 'reviewing'; preview: ImportPreview; competition?: string };

function stateOf(reading: Reading | undefined, isReading: boolean): ReadingState {
  if (isReading) return { step: 'reading' };
  if (!reading) return { step: 'choosing' };
  const { request, preview, question } = reading;
  if (question) return { step: 'asking', preview, question };
  return { step: 'reviewing', preview, competition: request.answers?.competition };
}

/** Has the server read a file again after each answer. Going back takes the last answer back. */
export function useReadings() {
  const { api } = useSession();
  const { pickers } = useDevice();
  const path = `/teams/${useTeam().id}/import-preview`;
  const navigation = useNavigator();
  const errorText = useErrorText();
  const [readings, setReadings] = useState<Reading[]>([]);
  const [isReading, setIsReading] = useState(false);
  const [failure, setFailure] = useState<string>();
  const pending = useRef<AbortController>(undefined);
  const latest = readings.at(-1);

  usePreventRemove(isReading || readings.length > 0, ({ data: { action } }) => {
    pending.current?.abort();
    if (action.type !== 'GO_BACK' && action.type !== 'POP') return navigation.dispatch(action);
    if (!isReading) setReadings(readings.slice(0, -1));
    setIsReading(false);
    setFailure(undefined);
  });

  async function read(request: Request) {
    const { file, teamName = '', answers = {}, columns } = request;
    const form = {
      teamName,
      answers: JSON.stringify(answers),
      ...(columns && { columns: JSON.stringify(columns) }),
      file,
    };
    pending.current?.abort();
    pending.current = new AbortController();
    const { signal } = pending.current;
    setFailure(undefined);
    setIsReading(true);
    try {
      const { body: preview } = await api.send<ImportPreview>({
        method: 'POST',
        path,
        form,
        signal,
      });
      if (!signal.aborted)
        setReadings([...readings, { request, preview, question: preview.questions[0] }]);
    } catch (error) {
      if (!signal.aborted) setFailure(errorText(error));
    }
    if (!signal.aborted) setIsReading(false);
  }

  async function chooseFile() {
    try {
      const picked = await pickers.pickDocument();
      const { bytes, megabytes } = IMPORT_LIMITS;
      if ((picked?.size ?? 0) > bytes) refuse('file_too_large', { megabytes });
      if (picked) await read({ file: picked.upload });
    } catch (error) {
      setFailure(errorText(error));
    }
  }

  const readAgain = (changes: Partial<Request>) =>
    latest && read({ ...latest.request, ...changes });

  return {
    state: stateOf(latest, isReading),
    failure,
    chooseFile,
    readText: (file: string) => read({ file }),
    correctColumns: (columns: ColumnChoices) => readAgain({ columns }),
    answer(id: Question['id'], value: string) {
      const answers = latest?.request.answers;
      if (id !== 'teamName') return readAgain({ answers: { ...answers, [id]: value } });
      return readAgain({ teamName: value, answers: { ...answers, competition: undefined } });
    },
    /** Opens a question that the server did not need to ask. */
    reopen(id: Question['id'], options: string[] = []) {
      if (latest) setReadings([...readings, { ...latest, question: { id, options, example: '' } }]);
    },
  };
}
