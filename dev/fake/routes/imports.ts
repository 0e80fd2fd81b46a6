import { refuse } from '@turnout/core/refusal';

import type { FakeRoutes, World } from '../world';

export function importRoutes(_world: World): FakeRoutes {
  return {
    // Reading files takes libraries that run only in Node.
    'POST /teams/:teamId/import-preview': () =>
      refuse('invalid_input', {
        details: 'The fake backend reads no files. Start the real server with `npm run dev`.',
      }),
  };
}
