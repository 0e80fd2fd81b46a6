import { after, describe } from 'node:test';

import { applyChanges } from '@turnout/core/sync/changes';
import { DAY, shift } from '@turnout/core/time/instants';

import { createFakeBackend } from '../../dev/fake/fakeBackend';
import { setUpTeam } from '../support/people';
import { startScratchServer } from '../support/scratchServer';
import { createTestClock } from '../support/testClock';
import { attendanceCases } from './attendanceCases';
import { matchCases } from './matchCases';
import { offlineCases } from './offlineCases';
import { teamCases } from './teamCases';

const clock = createTestClock();
const server = await startScratchServer({ clock: clock.now });
after(server.stop);

for (const [name, backend] of Object.entries({
  fake: createFakeBackend({ clock: clock.now }),
  server: server.backend,
})) {
  /** A team with one match tomorrow. `read` gives the team as a phone would hold it. */
  async function setUp(fields = {}) {
    const club = await setUpTeam(backend);
    const match = await club.schedule({ startsAt: shift(clock.now(), DAY), ...fields });
    return {
      ...club,
      match,
      matchPath: `/matches/${match.id}`,
      answer: (person, response, more = {}) =>
        person.send('PUT', `/matches/${match.id}/attendance`, { response, ...more }),
      read: async () =>
        applyChanges(undefined, await club.manager.call('GET', `${club.path}/changes?since=0`))
          .state,
    };
  }

  describe(`the ${name}`, () => {
    for (const cases of [teamCases, matchCases, attendanceCases, offlineCases])
      cases({ backend, clock, setUp });
  });
}
