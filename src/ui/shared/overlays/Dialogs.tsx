import { createContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import type { Option } from '../components/choice';
import { Icon, type IconName } from '../components/Icon';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { Text } from '../components/Text';
import { useProvided } from '../hooks/useProvided';
import { Sheet } from './Sheet';

type Wording = { title: string; message?: string };
type Confirmation = Wording & { action: string; cancel?: string; isDestructive?: boolean };
type Choice<Value> = Option<Value> & {
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Makes it one of a set of radio buttons. */
  isChosen?: boolean;
  isDestructive?: boolean;
};

type Dialogs = {
  confirm(question: Confirmation): Promise<boolean>;
  /** An action sheet. Gives undefined when it is closed without a choice. */
  choose<const Value>(
    question: Wording & { choices: (Choice<Value> | false)[] },
  ): Promise<Value | undefined>;
};

type Answer = (value: unknown) => void;
type Question = Wording & {
  controls(answer: Answer): ReactNode;
  resolve: Answer;
  answered?: { value: unknown };
};

const DialogsContext = createContext<Dialogs | null>(null);

export const useDialogs = () => useProvided(DialogsContext);

function ConfirmButtons({
  action,
  cancel,
  isDestructive,
  answer,
}: Confirmation & { answer: Answer }) {
  const { t } = useTranslation('common');
  return (
    <>
      <Button
        kind={isDestructive ? 'danger' : 'primary'}
        label={action}
        onPress={() => answer(true)}
      />
      <Button kind="secondary" label={cancel ?? t('cancel')} onPress={() => answer(false)} />
    </>
  );
}

function ChoiceLine({
  value,
  label,
  isChosen,
  answer,
  ...row
}: Choice<unknown> & { answer: Answer }) {
  return (
    <Row
      role={isChosen === undefined ? 'button' : 'radio'}
      aria-checked={isChosen}
      title={label}
      trailing={isChosen ? <Icon name="check" tone="accent" /> : null}
      onPress={() => answer(value)}
      {...row}
    />
  );
}

function dialogsOver(show: (question: Question) => void): Dialogs {
  const ask = <Value,>({ title, message }: Wording, controls: Question['controls']) =>
    new Promise<Value | undefined>(resolve =>
      show({ title, message, controls, resolve: resolve as Answer }),
    );
  return {
    confirm: async question =>
      Boolean(await ask(question, answer => <ConfirmButtons {...question} answer={answer} />)),
    choose: question =>
      ask(question, answer => (
        <RowGroup>
          {question.choices
            .filter(choice => choice !== false)
            .map((choice, index) => (
              <ChoiceLine key={index} {...choice} answer={answer} />
            ))}
        </RowGroup>
      )),
  };
}

export function DialogsProvider({ children }: { children: ReactNode }) {
  const [question, setQuestion] = useState<Question>();
  const [dialogs] = useState(() =>
    dialogsOver(next =>
      setQuestion(earlier => {
        // Whoever asked the earlier question would otherwise wait for ever.
        earlier?.resolve(earlier.answered?.value);
        return next;
      }),
    ),
  );
  const answer: Answer = value => setQuestion(asked => asked && { ...asked, answered: { value } });
  return (
    <DialogsContext value={dialogs}>
      {children}
      {question && (
        <Sheet
          title={question.title}
          isOpen={!question.answered}
          onClose={() => answer(undefined)}
          onClosed={() => question.resolve(question.answered?.value)}
        >
          {!!question.message && <Text tone="secondary">{question.message}</Text>}
          {question.controls(answer)}
        </Sheet>
      )}
    </DialogsContext>
  );
}
