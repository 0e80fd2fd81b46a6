import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Refusal } from './refusal';
import { LANGUAGES } from './wording/languages';
import { sharedTranslator } from './wording/translator';

test('the API’s message names the field at fault, and what users read does not', () => {
  const { code, message, params } = new Refusal('unknown_player', { field: 'splitAmong' });
  assert.equal(message, 'splitAmong: This player is not on the team.');
  assert.equal(
    sharedTranslator.t(code, { ns: 'errors', replace: params }),
    'This player is not on the team.',
  );
  for (const language of LANGUAGES) {
    for (const text of Object.values(sharedTranslator.getResourceBundle(language, 'errors')))
      assert.doesNotMatch(text, /{{field}}|^[a-z]\w*:/);
  }
});
