import { translator } from '../translator';
import { html } from './html';
import { messagePage } from './sendPage';

export function unsubscribePage(locale: string, reader?: { mailEnabled: boolean }) {
  const t = translator.getFixedT(locale, 'teamMail', 'unsubscribe');
  if (!reader) return messagePage(locale, t('goneTitle'), t('gone'));
  if (!reader.mailEnabled) return messagePage(locale, t('doneTitle'), t('done'));
  const body = html`<form class="card" method="post">
    <p>${t('warning')}</p>
    <button class="button primary">${t('action')}</button>
  </form>`;
  return { locale, title: t('title'), body };
}
