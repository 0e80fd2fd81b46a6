import {
  button,
  expect,
  openTab,
  radio,
  takeSharedText,
  tap,
  test,
  text,
} from '../support/journey';
import { setUpTeam } from '../support/people';

const setPhoneLanguage = (page, tag) =>
  page.evaluate(language => {
    Object.defineProperties(navigator, {
      language: { value: language, configurable: true },
      languages: { value: [language], configurable: true },
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, tag);

test('the language follows the phone until one is chosen, applies at once and reaches the account', async ({
  server,
  openPhone,
}) => {
  const { team, player, schedule } = await setUpTeam(server.backend);
  const year = new Date().getFullYear() + 1;
  await schedule({ startsAt: `${year}-03-14T20:00:00Z` });
  const accountLocale = async () => (await player.call('GET', '/account')).locale;
  const page = await openPhone(player, { team });
  await openTab(page, 'Calendar');
  const monthIn = locale =>
    text(
      page,
      new Date().toLocaleString(locale, {
        month: 'long',
        year: 'numeric',
        timeZone: team.timeZone,
      }),
    );
  await expect(monthIn('en')).toBeVisible();

  await setPhoneLanguage(page, 'tr-GB');
  await expect(monthIn('tr')).toBeVisible();
  await expect.poll(accountLocale).toBe('tr-GB');

  await openTab(page, 'Ayarlar');
  await tap(page, /^Dil/);
  await radio(page, 'Deutsch').click();
  await expect(button(page, /^Sprache/)).toBeVisible();
  await setPhoneLanguage(page, 'fr-GB');
  await openTab(page, 'Kalender');
  await expect(monthIn('de')).toBeVisible();
  await tap(page, 'Teilen');
  expect(await takeSharedText(page)).toMatch(/14\. März.* um 20:00/);
  await expect.poll(accountLocale).toBe('de-GB');

  await test.step('a later choice on another phone stands', async () => {
    await player.call('PATCH', '/account', { locale: 'it-CH', displayName: 'Davide Rao' });
    await page.reload();
    await openTab(page, 'Optionen');
    await expect(text(page, 'Davide Rao')).toBeVisible();
    expect(await accountLocale()).toBe('it-CH');
  });
});
