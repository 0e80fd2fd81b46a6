import { AxeBuilder } from '@axe-core/playwright';

import { apiUser } from '../../dev/apiUser';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { seedDemo } from '../../dev/demo/seedDemo';
import { expect } from './journey';

const LOOKS = [
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'light', width: 430, height: 900 },
] as const;

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().exclude('#phone').analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
      ),
    )
    .toEqual([]);
}

/** Lets fonts load, and layouts that measure themselves come to rest. */
export const settle = page =>
  page.evaluate(() =>
    document.fonts.ready.then(() => new Promise(resolve => setTimeout(resolve, 150))),
  );

/** Writes the page to out/screens, small and dark and then large and light, and checks each with axe. */
export async function shoot(page, name) {
  for (const { colorScheme, ...size } of LOOKS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(size);
    await settle(page);
    await page.screenshot({ path: `out/screens/${name}-${colorScheme}.png` });
    await expectAccessible(page);
  }
}

/** A demo login with the demo teams, Thursday FC first, for `openPhone(person, { team })`. */
export async function demoPerson({ backend }, role: keyof typeof DEMO_LOGINS = 'manager') {
  await seedDemo(backend);
  const signIn = await apiUser(backend).call('POST', '/auth/login', DEMO_LOGINS[role]);
  const person = { ...signIn, ...apiUser(backend, signIn.accessToken) };
  const { items: teams } = await person.call('GET', '/teams');
  return { person, teams, team: teams[0] };
}
