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
