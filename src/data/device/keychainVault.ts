import type { TokenVault } from '@domain/device';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'app.turnout.tokens';

/** One item holds both tokens, so that they can only change together. */
export const keychainVault: TokenVault = {
  async read() {
    const item = await getGenericPassword({ service });
    return item ? JSON.parse(item.password) : null;
  },
  async write(tokens) {
    await setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
