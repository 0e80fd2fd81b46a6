import { expect, type Page } from '@playwright/test';

const readStorage = (page: Page) =>
  page.evaluate(async () => {
    const resultOf = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('turnout'));
    const values = await resultOf(database.transaction('entries').objectStore('entries').getAll());
    database.close();
    return values.join();
  });

/** Reloads once the app has cached a team and has stopped writing, which a test can outrun. */
export async function restartApp(page: Page) {
  let last;
  async function isAtRest() {
    const earlier = last;
    last = await readStorage(page);
    return last === earlier && last.includes('"epoch"');
  }
  await expect.poll(isAtRest, { intervals: [200] }).toBe(true);
  await page.reload();
}
