import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LANGUAGES } from '@turnout/core/wording/languages';

const FOLDERS = ['packages/core/src/wording', 'server/src', 'src/ui/shared/i18n'];

/** The wording with each text replaced by its placeholders. */
function skeletonOf(wording) {
  if (typeof wording === 'string')
    return wording.trim() && [...new Set(wording.match(/{{.*?}}|<\/?\w+>/g))].sort();
  return Object.fromEntries(
    Object.entries(wording).map(([key, value]) => [key, skeletonOf(value)]),
  );
}

for (const language of LANGUAGES.filter(each => each !== 'en')) {
  test(`${language} has every key and placeholder`, async () => {
    for (const folder of FOLDERS) {
      const load = async name => skeletonOf((await import(`../${folder}/locales/${name}`))[name]);
      assert.deepEqual(await load(language), await load('en'));
    }
  });
}
