import type { User } from '@turnout/core/model/account';
import type { ListedTeam } from '@turnout/core/sync/changes';

import { finalRefusalOf, type ApiClient } from '../api/apiClient';
import { preferencesChanged, type DeviceStore } from '../store/deviceStore';
import { memorised } from '../store/memory';
import type { UserStore } from '../store/userStore';
import type { Pull } from './puller';

/** Returns the function that syncs the account, the list of teams and each team that has changed. */
export function createAccountSync(
  api: ApiClient,
  deviceStore: DeviceStore,
  store: UserStore,
  pull: Pull,
) {
  async function syncUser() {
    const edits = store.getState().memory.accountEdits;
    const read = () => api.call<User>('GET', '/account');
    // Edits that are refused for good give way to what the server has.
    const send = () =>
      api
        .call<User>('PATCH', '/account', edits)
        .catch(error => (finalRefusalOf(error) ? read() : Promise.reject(error)));
    const user = await (edits ? send() : read());
    const known = deviceStore.getState().preferences.user;
    if (known?.id === user.id && JSON.stringify(known) !== JSON.stringify(user))
      deviceStore.dispatch(preferencesChanged({ user }));
    if (edits && edits === store.getState().memory.accountEdits)
      store.dispatch(memorised({ accountEdits: undefined }));
  }

  async function syncTeams() {
    const { items } = await api.call<{ items: ListedTeam[] }>('GET', '/teams');
    const held = store.getState().replicas.byTeam;
    // A held team that is not listed is pulled too: the list may be older than a join.
    const toPull = new Set(Object.keys(held));
    for (const { id, revision, epoch } of items) {
      if (held[id]?.revision === revision && held[id].epoch === epoch) toPull.delete(id);
      else toPull.add(id);
    }
    await Promise.all([...toPull].map(teamId => pull(teamId)));
    if (!store.getState().memory.hasListedTeams)
      store.dispatch(memorised({ hasListedTeams: true }));
  }

  return async () => void (await Promise.all([syncUser(), syncTeams()]));
}
