import { startRuntime } from '@data/session/runtime';
import { selectOpenTeam } from '@data/store/selectors';

import { withFaults } from '../../dev/fake/withFaults';
import { createMemoryDevice } from '../support/memoryDevice';

const never = () => new Promise(() => {});

/** The app's real data layer without its screens. `restart` kills it wherever it is, as a phone would. */
export async function startPhone(backend, person, team, overrides = {}) {
  const device = createMemoryDevice(overrides);
  const faults = {};
  let life = 0;

  const phone = {
    device,
    faults,
    get session() {
      return phone.runtime.currentSession();
    },
    get outbox() {
      return phone.session.store.getState().outbox;
    },
    get view() {
      return selectOpenTeam(phone.session.store.getState());
    },
    queue: (kind, id, body) => phone.session.queue(team.id, { kind, id, body }),
    sync: () => phone.session.sendOutbox().then(() => phone.session.pull(team.id)),

    async signIn(who) {
      await phone.runtime.signIn(who);
      await phone.session.openTeam(team.id);
      await phone.session.flush();
    },

    async restart() {
      const own = ++life;
      const whileAlive =
        (target, method) =>
        (...args) =>
          life === own ? target[method](...args) : never();
      const mortal = target =>
        Object.fromEntries(Object.keys(target).map(method => [method, whileAlive(target, method)]));
      phone.runtime = await startRuntime({
        backend: {
          address: backend.address,
          send: whileAlive(
            withFaults(backend, () => faults),
            'send',
          ),
        },
        device: { ...device, storage: mortal(device.storage), vault: mortal(device.vault) },
      });
    },
  };
  await phone.restart();
  await phone.signIn(person);
  return phone;
}
