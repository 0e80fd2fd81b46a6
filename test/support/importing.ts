import { button, openTab, pickFile } from './journey';

export async function openImport(page) {
  await openTab(page, 'Calendar');
  await button(page, 'Import fixtures').click();
}

export async function chooseFile(page, rows) {
  await pickFile(button(page, 'Choose a file'), {
    name: 'fixtures.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(rows.join('\r\n')),
  });
}
