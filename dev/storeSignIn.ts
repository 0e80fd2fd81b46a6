import type { Page } from '@playwright/test';
import type { SignIn } from '@turnout/core/model/account';

/** Stores what a sign-in leaves in the preview, which spares tests and benchmarks that screen. */
export async function storeSignIn(
  page: Page,
  { user, accessToken, refreshToken }: SignIn,
  team?: { id: string },
) {
  const persisted = (state: object) =>
    JSON.stringify(
      Object.fromEntries(
        Object.entries(state).map(([name, value]) => [name, JSON.stringify(value)]),
      ),
    );
  const values = {
    preferences: persisted({ user }),
    [`user/${user.id}/memory`]: persisted({ openTeamId: team?.id }),
  };
  await page.evaluate(
    async stored => {
      localStorage.setItem('keychain', JSON.stringify(stored.tokens));
      const opening = indexedDB.open('turnout');
      opening.onupgradeneeded = () => {
        const store = opening.result.createObjectStore('entries');
        for (const [key, value] of Object.entries(stored.values)) store.put(value, key);
      };
      await new Promise(resolve => (opening.onsuccess = resolve));
      opening.result.close();
    },
    { values, tokens: { userId: user.id, accessToken, refreshToken } },
  );
}
