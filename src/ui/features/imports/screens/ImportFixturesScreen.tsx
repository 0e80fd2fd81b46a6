import { Skeleton } from '@ui/shared/components/Skeleton';
import { useDiscardGuard } from '@ui/shared/forms/useDiscardGuard';
import { useState } from 'react';

import { ChoiceStep } from '../components/ChoiceStep';
import { ColumnsStep } from '../components/ColumnsStep';
import { ReviewStep } from '../components/ReviewStep';
import { SourceStep } from '../components/SourceStep';
import { Step } from '../components/Step';
import { TimeStep } from '../components/TimeStep';
import { useReadings } from '../hooks/useReadings';

export function ImportFixturesScreen() {
  const { state, failure, chooseFile, readText, answer, correctColumns, reopen } = useReadings();
  const [pasted, setPasted] = useState('');
  useDiscardGuard(state.step === 'choosing' && pasted.trim() !== '');

  switch (state.step) {
    case 'choosing':
      return (
        <SourceStep
          failure={failure}
          pasted={pasted}
          onPaste={setPasted}
          onRead={() => readText(pasted)}
          onChooseFile={chooseFile}
        />
      );
    case 'reading':
      return (
        <Step>
          <Skeleton rows={6} />
        </Step>
      );
    case 'reviewing':
      return (
        <ReviewStep preview={state.preview} competition={state.competition} onReopen={reopen} />
      );
    case 'asking': {
      const { question, preview } = state;
      const onAnswer = (value: string) => answer(question.id, value);
      if (question.id === 'time') return <TimeStep failure={failure} onAnswer={onAnswer} />;
      if (question.id === 'columns')
        return <ColumnsStep failure={failure} preview={preview} onAnswer={correctColumns} />;
      const onCorrectColumns = preview.headers.length > 0 ? () => reopen('columns') : undefined;
      return <ChoiceStep {...{ failure, question, onAnswer, onCorrectColumns }} />;
    }
  }
}
