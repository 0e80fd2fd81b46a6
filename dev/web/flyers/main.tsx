import '../fonts';

import { createHttpBackend } from '@data/api/httpBackend';
import { startRuntime } from '@data/session/runtime';
import { formatsFor } from '@turnout/core/wording/formats';
import { languageOf } from '@turnout/core/wording/languages';
import { FLYER_SIZES } from '@ui/shared/flyers/canvas';
import { TEMPLATES } from '@ui/shared/flyers/catalogue';
import { wordContent } from '@ui/shared/flyers/content/wordContent';
import { RuntimeContext } from '@ui/shared/hooks/useRuntime';
import { createAppTranslator } from '@ui/shared/i18n/translator';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';

import { browserDevice } from '../device/browserDevice';
import { Proof } from './Proof';
import { SAMPLES } from './samples';

// Every template in both sizes, at /flyers/?sample=crowded&locale=de-DE.
const query = new URLSearchParams(window.location.search);
const locale = query.get('locale') ?? 'en-GB';
const subject = SAMPLES[query.get('sample') ?? 'usual'];
if (!subject) throw new Error(`The samples are: ${Object.keys(SAMPLES).join(', ')}.`);

const translator = createAppTranslator(languageOf(locale));
const formats = formatsFor({ locale, timeZone: 'UTC' });
const content = wordContent(subject, formats, translator);
const runtime = await startRuntime({
  backend: createHttpBackend(window.location.origin),
  device: browserDevice,
});

createRoot(document.getElementById('proofs') as HTMLElement).render(
  <RuntimeContext value={runtime}>
    <I18nextProvider i18n={translator}>
      {FLYER_SIZES.flatMap(size =>
        TEMPLATES.map(template => (
          <Proof key={template.id + size} template={template} content={content} size={size} />
        )),
      )}
    </I18nextProvider>
  </RuntimeContext>,
);
