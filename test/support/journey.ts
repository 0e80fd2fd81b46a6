import { expect, test as base, type BrowserContextOptions, type Page } from '@playwright/test';
import getPort from 'get-port';
import { preview } from 'vite';

import { previewConfig } from '../../dev/previewConfig';
import { storeSignIn } from '../../dev/storeSignIn';
import type { Switches } from '../../dev/web/switches';
import { startScratchServer } from './scratchServer';

export { expect };

type PhoneOptions = BrowserContextOptions & {
  team?: { id: string };
  switches?: Partial<Switches>;
  path?: string;
};

/** Sets the preview's switches. The app sees it as coming back to the foreground. */
export const setSwitches = (page: Page, switches: Partial<Switches>) =>
  page.evaluate(entries => {
    for (const [name, value] of entries) localStorage.setItem(`switch/${name}`, value);
    document.dispatchEvent(new Event('visibilitychange'));
  }, Object.entries(switches));

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const nextMatch = (page: Page) => button(page, /^NEXT MATCH/);
export const shareSheet = (page: Page) => page.getByRole('dialog', { name: 'Share sheet' });
export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();

/** Text on the screen in front. Those behind it stay in the page, hidden from screen readers. */
export const text = (page: Page, wanted: string | RegExp) =>
  page.getByText(wanted).and(page.locator(':visible:not([aria-hidden=true] *)'));

export async function tap(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).click();
}

/** Taps a button that opens a picker, and picks the given file. */
export async function pickFile(opener, file) {
  const [chooser] = await Promise.all([opener.page().waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(file);
}

/** Reads the text in the share sheet, and closes it. */
export async function takeSharedText(page: Page) {
  const shared = await shareSheet(page).locator('pre').textContent();
  await tap(shareSheet(page), 'Done');
  return shared;
}

/** Reads the file in the share sheet, and closes it. */
export async function takeSharedFile(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    shareSheet(page).getByRole('link').click(),
  ]);
  await tap(shareSheet(page), 'Done');
  return { name: download.suggestedFilename(), path: await download.path() };
}

export const test = base.extend({
  /** The real server and the built preview, one pair for each worker. */
  server: [
    async ({ browserName: _ }, provide) => {
      const port = await getPort({ host: '127.0.0.1' });
      const appUrl = `http://127.0.0.1:${port}`;
      const server = await startScratchServer({ environment: { PUBLIC_URL: appUrl } });
      const site = await preview({
        ...previewConfig({ port, apiUrl: server.url }),
        logLevel: 'silent',
      });
      await provide({ ...server, appUrl });
      await site.close();
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** Opens the app in a browser of its own: signed in as `person` if given, and on `team` if given. */
  openPhone: async ({ browser, server }, provide) => {
    const contexts = [];
    const complaints = [];
    await provide(
      async (person, { team, switches = {}, path = '/', ...options }: PhoneOptions = {}) => {
        const context = await browser.newContext(options);
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', error => complaints.push(error.stack));
        page.on('console', message => {
          const isComplaint =
            ['error', 'warning'].includes(message.type()) &&
            !message.text().startsWith('Failed to load resource');
          if (isComplaint) complaints.push(message.text());
        });
        await page.goto(`${server.appUrl}/health`);
        await setSwitches(page, switches);
        if (person) await storeSignIn(page, person, team);
        await page.goto(server.appUrl + path);
        return page;
      },
    );
    await Promise.all(contexts.map(context => context.close()));
    expect(complaints).toEqual([]);
  },
});
