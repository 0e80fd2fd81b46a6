import { button, openTab } from './journey';

export async function openReports(page) {
  await openTab(page, 'Stats');
  await button(page, 'Export reports').click();
}

/** By way of the upsell that a free team sees. */
export async function openPremium(page) {
  await openReports(page);
  await button(page, 'See Premium').click();
}

/** Reads the file in the share sheet, and closes it. */
export async function takeSharedFile(page) {
  const sheet = page.getByRole('dialog', { name: 'Share sheet' });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    sheet.getByRole('link').click(),
  ]);
  await sheet.getByRole('button', { name: 'Done' }).click();
  return { name: download.suggestedFilename(), path: await download.path() };
}
