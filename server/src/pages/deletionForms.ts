import type { Handover } from '@turnout/core/writes/accountDeletion';
import type { TFunction } from 'i18next';

import { html, type Html } from './html';

type Translate = TFunction<'publicPages'>;

export type DeletionStep =
  | { name: 'email'; email?: string; problem?: string }
  | { name: 'code'; email: string; problem?: string }
  | { name: 'confirm'; email: string; code: string; handovers: Handover[] }
  | { name: 'done' };

/** With no cookie and no script, each form carries along what the earlier ones asked. */
function form(carried: Record<string, string>, content: Html) {
  const hidden = Object.entries(carried).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return html`<form class="card" method="post">${hidden}${content}</form>`;
}

const alert = (problem?: string) => problem && html`<p class="danger" role="alert">${problem}</p>`;

function handoverField(t: Translate, { team, candidates }: Handover) {
  if (candidates.length === 0)
    return html`<p class="warning">${t('deletion.teamGoes', { team: team.name })}</p>`;
  return html`<label for="${team.id}">${t('deletion.successor', { team: team.name })}</label>
    <select id="${team.id}" name="${team.id}">
      ${candidates.map(({ id, playerName }) => html`<option value="${id}">${playerName}</option>`)}
    </select>`;
}

export function deletionForm(t: Translate, step: DeletionStep): Html {
  switch (step.name) {
    case 'email':
      return form(
        { step: step.name },
        html`<p>${t('deletion.effects')}</p>
          <label for="email">${t('deletion.email')}</label>
          <input
            id="email"
            name="email"
            type="email"
            autocomplete="email"
            value="${step.email}"
            required
          />
          ${alert(step.problem)}
          <button class="button primary">${t('deletion.sendCode')}</button>`,
      );
    case 'code':
      return form(
        { step: step.name, email: step.email },
        html`<p>${t('deletion.sent', { email: step.email })}</p>
          <label for="code">${t('deletion.code')}</label>
          <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
          ${alert(step.problem)}
          <button class="button primary">${t('deletion.continue')}</button>
          <a class="button" href="delete-account">${t('deletion.startAgain')}</a>`,
      );
    case 'confirm':
      return form(
        { step: step.name, email: step.email, code: step.code },
        html`<p>${t('deletion.lastStep', { email: step.email })}</p>
          ${step.handovers.map(handover => handoverField(t, handover))}
          <p class="secondary">${t('deletion.subscription')}</p>
          <button class="button destructive">${t('deletion.confirm')}</button>`,
      );
    case 'done':
      return html`<p class="card" role="status">${t('deletion.done')}</p>`;
  }
}
