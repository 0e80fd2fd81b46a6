import type { TFunction } from 'i18next';

import type { Settings } from '../config/settings';
import { html } from './html';

export function siteFooter(
  t: TFunction<'publicPages'>,
  { OPERATOR_NAME: name, OPERATOR_EMAIL: email }: Settings,
) {
  return html`<footer class="stack secondary">
    ${name && html`<p>${t('operator', { name })}</p>`}
    ${email && html`<p>${t('contact')} <a href="mailto:${email}">${email}</a></p>`}
    <p>
      <a href="privacy">${t('privacy.title')}</a> · <a href="terms">${t('terms.title')}</a> ·
      <a href="delete-account">${t('deletion.title')}</a>
    </p>
  </footer>`;
}
