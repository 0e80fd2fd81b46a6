import { act, renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { pressInSheet } from '../../../../test/support/screenSteps';
import { NO_INSETS } from '../../../../test/support/showApp';
import { createAppTranslator } from '../i18n/translator';
import { DialogsProvider, useDialogs } from './Dialogs';

const wrapper = ({ children }) => (
  <SafeAreaInsetsContext value={NO_INSETS}>
    <I18nextProvider i18n={createAppTranslator('en')}>
      <DialogsProvider>{children}</DialogsProvider>
    </I18nextProvider>
  </SafeAreaInsetsContext>
);

test('a question that another replaces counts as declined', async () => {
  const { confirm } = renderHook(useDialogs, { wrapper }).result.current;
  const answers = {};
  for (const action of ['Delete', 'Move']) {
    const question = { title: 'Are you sure?', action };
    await act(async () => void confirm(question).then(answer => (answers[action] = answer)));
  }
  await pressInSheet('Move');

  expect(answers).toEqual({ Delete: false, Move: true });
});
