import { createAppTranslator } from '@ui/shared/i18n/translator';

import { button, expect, openTab, radio, tap, test } from '../support/journey';
import { inDays, signUp } from '../support/people';
import { demoPerson, settle } from '../support/screenshots';
import { findTextFaults, scaleText } from '../support/textFit';

const LARGE = 1.5;
const READERS = [
  ...['de-DE', 'fr-FR', 'tr-TR', 'es-ES', 'it-IT', 'nl-NL', 'pt-BR'].map(locale => [locale, 1]),
  ['en-US', LARGE],
  ['de-DE', LARGE],
];

/** A phone 320 wide, used by the keys of its wording. `look` takes a picture and checks its text. */
function reader(page, locale, scale, faults) {
  const { t } = createAppTranslator(locale.slice(0, 2));
  const opening = key => new RegExp(`^${t(key).split('{{')[0].replace(/\s/g, '\\s')}`);
  const press = key => button(page, opening(key)).first().click();

  async function look(name) {
    await settle(page);
    if (scale !== 1) {
      await page.evaluate(scaleText, scale);
      await settle(page);
    }
    await page.screenshot({ path: `out/screens/${locale}-x${scale}/${name}.png` });
    for (const fault of await page.evaluate(findTextFaults)) faults[fault] ??= name;
  }

  const back = () => tap(page, t('common:back'));

  async function visit(key, name, inside) {
    await press(key);
    await look(name);
    await inside?.();
    await back();
  }

  async function tab(key, name) {
    await openTab(page, t(key));
    await look(name);
  }

  return { page, t, press, look, back, visit, tab };
}

async function tourSignIn({ look, visit }) {
  await visit('auth:createAccount', 'sign-up');
  await visit('auth:mailMeALink', 'sign-in-by-mail');
  await look('sign-in');
}

async function tourTeamPicker({ look, visit }) {
  await visit('teams:create.action', 'team-create');
  await visit('teams:join.action', 'team-join');
  await look('team-picker');
}

async function tourTeam({ page, t, press, look, back, visit, tab }) {
  await visit('home:flyer', 'flyer-studio');
  await page.getByRole('timer').click();
  await look('match');
  await press('common:more');
  await look('match-menu');
  await visit('matches:recordResult', 'record-result');
  await back();
  await visit('results:lastResult', 'match-finished');
  await page.reload();
  await page.getByRole('timer').waitFor();
  await look('home');

  await tab('common:tabs.Calendar', 'calendar');
  await visit('matches:schedule', 'match-editor');
  await visit('calendar:history', 'history');
  await visit('calendar:importFixtures', 'import-fixtures');

  await openTab(page, t('common:tabs.Stats'));
  await press('stats:chosenYear');
  await radio(page, inDays(-25).slice(0, 4)).click();
  await look('stats');
  await visit('stats:export', 'reports', () => visit('premium:reports.upsell.action', 'premium'));
  await tab('terms:expenses', 'expenses');
  await visit('expenses:add', 'expense-editor');

  await tab('common:tabs.Team', 'team');
  await visit('teams:settings.title', 'team-settings');
  await visit('roster:invite.open', 'team-invite');
  await visit('roster:addPlayer', 'player-editor');
  await tap(page, /^Caio Duarte/);
  await look('player');
  await back();

  await tab('common:tabs.Settings', 'settings');
  await visit('reminders:feed.title', 'calendar-feed');
  await visit('settings:deletion.title', 'delete-account');
}

for (const [locale, scale] of READERS) {
  test(`all text fits a small phone: ${locale}, text size ${scale}`, async ({
    server,
    openPhone,
  }) => {
    const { person, team } = await demoPerson(server);
    const phone = { locale, viewport: { width: 320, height: 720 } };
    const faults = {};
    const open = async (user, more) =>
      reader(await openPhone(user, { ...phone, ...more }), locale, scale, faults);

    await tourSignIn(await open(null));
    await tourTeamPicker(await open(await signUp(server.backend)));
    await tourTeam(await open(person, { team }));
    expect(faults).toEqual({});
  });
}
