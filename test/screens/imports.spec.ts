import { chooseFile, openImport } from '../support/importing';
import { button, expect, field, openTab, test, text } from '../support/journey';
import { setUpTeam } from '../support/people';
import { shoot } from '../support/screenshots';

test('imports', async ({ server, openPhone }) => {
  const { team, manager, schedule } = await setUpTeam(server.backend);
  await schedule({ opponent: 'Dock Street', startsAt: '2027-03-04T20:00:00Z' });
  await schedule({ opponent: 'Old Oak', startsAt: '2027-04-01T19:00:00Z', importId: '7' });
  const page = await openPhone(manager, { team });

  await openTab(page, 'Team');
  await button(page, 'Paste a list').click();
  await field(page, 'Names').fill(
    'Thursday 8pm\n1. Dev Rao ✅\n2. Caio Duarte #10\n3. Emre Yıldırım (7)\n4. Femi Adler',
  );
  await shoot(page, 'import-roster');
  await button(page, 'Add 3 players').click();

  await openImport(page);
  await expect(text(page, '3 players added')).toBeHidden();
  await shoot(page, 'import-fixtures');
  await chooseFile(page, [
    'No,Date,Time,Home,Away,Venue,Result,Competition',
    '1,03/12/2026,20:00-20:50,Thursday FC,River Rovers,Mill Lane,2-1,League',
    '2,03/12/2026,20:00,Dock Street,Old Oak,The Docks,0-3,League',
    '3,10/12/2026,20:30,Atlético Norte Veterans and Reserves,Thursday FC,Park Dome,03-Jan,Cup',
    '4,04/02/2027,20:00,River Rovers,Thursday FC,Riverside,,League',
    '5,TBC,,Old Oak,Thursday FC,Oak Common,,League',
    '6,11/03/2027,20:00,Thursday FC,Dock Street,Mill Lane,,League',
    '7,08/04/2027,20:00,Thursday FC,Old Oak,Mill Lane,,League',
  ]);
  await expect(button(page, 'Thursday FC')).toBeVisible();
  await shoot(page, 'import-team');
  await button(page, 'Thursday FC').click();
  await expect(button(page, /^Day first/)).toBeVisible();
  await shoot(page, 'import-question');
  await button(page, /^Day first/).click();
  await expect(text(page, 'Dock Street')).toBeVisible();
  await shoot(page, 'import-preview');
  await button(page, 'Correct the columns').click();
  await shoot(page, 'import-columns');
});
