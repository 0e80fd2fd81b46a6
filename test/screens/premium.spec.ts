import { cp } from 'node:fs/promises';

import { button, expect, takeSharedFile, test, text } from '../support/journey';
import { inDays, setUpTeam } from '../support/people';
import { makePremium } from '../support/premium';
import { openPremium, openReports } from '../support/premiumSteps';
import { shoot } from '../support/screenshots';

const CATEGORIES = ['field', 'referee', 'equipment', 'other'];

/** A team of its own, so that the demo teams stay free for the other pictures. */
async function setUpSeason(backend, { names, costs, scale, ...fields }) {
  const club = await setUpTeam(backend, fields);
  const playerStats = [];
  for (const [at, name] of names.entries()) {
    const { id } = await club.addPlayer(name, {
      shirtNumber: at % 5 === 4 ? null : (at + 2) * scale,
    });
    playerStats.push({ membershipId: id, goals: Math.ceil(24 / (at + 1)), assists: (at * 5) % 9 });
  }
  const { id } = await club.schedule({ startsAt: inDays(0), opponent: 'Dock Street' });
  await club.manager.call('POST', `/matches/${id}/result`, {
    teamScore: 120,
    opponentScore: 96,
    playerStats,
  });
  await club.schedule({ venueName: 'Mill Lane' });
  for (const [at, description] of costs.entries()) {
    await club.manager.call('POST', `${club.path}/expenses`, {
      description,
      amount: ((86.4 - at * 2) * scale ** 2).toFixed(2),
      date: inDays(0).slice(0, 10),
      category: CATEGORIES[at % 4],
    });
  }
  return club;
}

async function shootReports(page, prefix) {
  for (const tab of ['Scorers', 'Assists', 'Expenses']) {
    const name = `${prefix}-${tab.toLowerCase()}`;
    await page.getByRole('radio', { name: tab }).click();
    await shoot(page, name);
    await button(page, /^Share p/).click();
    await cp((await takeSharedFile(page)).path, `out/flyers/${name}.png`);
  }
}

test('premium and reports', async ({ server, openPhone }) => {
  const { team, manager, player } = await setUpSeason(server.backend, {
    names: [
      'Emre Yıldırım',
      'Caio Duarte',
      'Hugo Sá',
      'Iris Novak',
      'Femi Adler',
      'Gus Weber',
      'Jo Tanaka',
    ],
    costs: ['Pitch hire', 'Referee, cup tie', 'Match balls', 'League fee', 'Floodlights'],
    scale: 1,
  });
  const players = await openPhone(player, { team });
  await openPremium(players);
  await shoot(players, 'premium-player');

  const page = await openPhone(manager, { team });
  await expect(text(page, 'Mill Lane')).toBeVisible();
  await shoot(page, 'home-ad');
  await openReports(page);
  await shoot(page, 'reports-upsell');
  await button(page, 'See Premium').click();
  await shoot(page, 'premium');
  await button(page, 'Buy').click();
  await expect(text(page, /^Active until/)).toBeVisible();
  await shoot(page, 'premium-active');
  await button(page, 'Back').click();
  await shootReports(page, 'report');
});

test('long reports', async ({ server, openPhone }) => {
  const long = 'Maximiliane Featherstonehaugh-Cholmondeley von Hohenzollern';
  const texts = count =>
    Array.from(
      { length: count },
      (_, at) => [long, 'Дмитрий Соколов', '田中 翔太', 'Sam Lee'][at % 4],
    );
  const club = await setUpSeason(server.backend, {
    name: 'The Royal Borough of Kingston upon Thames Old Boys Athletic',
    sport: 'basketball',
    color: '#FACC15',
    names: texts(36),
    costs: [`${long} ${long}`, ...texts(27)],
    scale: 26,
  });
  await makePremium(club);
  const page = await openPhone(club.manager, { team: club.team });
  await openReports(page);
  await shootReports(page, 'report-long');
});

test('a new team in a release build', async ({ server, openPhone }) => {
  const club = await setUpTeam(server.backend, { color: '#1D4ED8' });
  const page = await openPhone(club.manager, { team: club.team, switches: { build: 'release' } });
  await openReports(page);
  await shoot(page, 'reports-upsell-empty');
  await button(page, 'See Premium').click();
  await shoot(page, 'premium-unavailable');
  await makePremium(club);
  await button(page, 'Back').click();
  await expect(text(page, /^Nothing to report/)).toBeVisible();
  await shoot(page, 'reports-empty');
});
