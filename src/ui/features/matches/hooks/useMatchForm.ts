import type { MatchEntry } from '@turnout/core/schedule/matchEntry';
import { useEditorForm, type CloseEditor } from '@ui/shared/forms/useEditorForm';

import { matchForm, type MatchFormValues } from '../matchForm';

export type MatchEditing = {
  initial: MatchFormValues;
  save(entry: MatchEntry, close: CloseEditor): Promise<void>;
};

export const useMatchForm = ({ initial, save }: MatchEditing) =>
  useEditorForm(matchForm, initial, save);

export type MatchFormProps = { form: ReturnType<typeof useMatchForm> };
