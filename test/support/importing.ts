import { button, openTab } from './journey';

export async function openImport(page) {
  await openTab(page, 'Calendar');
  await button(page, 'Import fixtures').click();
}

export async function chooseFile(page, rows) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  await chooser.setFiles({
    name: 'fixtures.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(rows.join('\r\n')),
  });
}
