import { measureFlyers } from '../support/flyerFaults';
import { test } from '../support/flyerProofs';
import { expect } from '../support/journey';

const LISTS = /^(teamSheet|lineUp|headliners)-/;

/** For each sample: its opponent, which every flyer shows whole, and a line of its player lists. */
const EXPECTED = {
  usual: ['RIVER ROVERS', 'EMRE YILDIRIM'],
  pictures: ['RIVER ROVERS', 'FEMI ADLER'],
  nobody: ['RIVER ROVERS', 'WHO’S IN?'],
  alone: ['AJAX', 'DEV RAO'],
  crowded: [
    'BORUSSIA MÖNCHENGLADBACH ALTE HERREN WANDERERS & WARRIORS II',
    'MAXIMILIANE WOLFESCHLEGELSTEINHAUSEN-BERGERDORFF VON WAMMWEG',
  ],
  unbroken: ['W'.repeat(60), 'AL ⚽'],
  everyone: ['RIVER ROVERS', '+16 MORE'],
  turkish: ['ÜSKÜDAR İDMAN YURDU', 'YİĞİT ŞİMŞEK'],
  cyrillic: ['ЖЕЛЕЗНОДОРОЖНИК ЮЖНЫЙ', 'АЛЕКСАНДР ЩЕРБАКОВ'],
  japanese: ['横浜みなとみらいユナイテッド FC', '佐々木 さくら'],
};

/** Some samples are read in the wordiest languages, or with a 12-hour clock. */
const LOCALES = {
  crowded: 'de-DE',
  pictures: 'pt-BR',
  turkish: 'tr-TR',
  cyrillic: 'fr-FR',
  alone: 'en-US',
};

const unspaced = text => text.replaceAll(' ', '');
const faultsOf = flyers =>
  flyers.flatMap(({ name, faults }) => faults.map(fault => `${name}: ${fault}`));

for (const [sample, [opponent, listed]] of Object.entries(EXPECTED)) {
  test(`all text fits every flyer: ${sample}`, async ({ openProofs }) => {
    const flyers = await (await openProofs(sample, LOCALES[sample])).evaluateAll(measureFlyers);

    expect(flyers.length).toBeGreaterThanOrEqual(2 * 12);
    expect(faultsOf(flyers)).toEqual([]);
    for (const { name, text } of flyers) {
      expect(unspaced(text), name).toContain(unspaced(opponent));
      if (LISTS.test(name)) expect(unspaced(text), name).toContain(unspaced(listed));
    }
  });
}
