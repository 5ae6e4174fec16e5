import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Secrets } from './types';

export const secrets: Secrets = {
  async read(service) {
    const stored = await getGenericPassword({ service });
    return stored ? stored.password : undefined;
  },
  async write(service, secret) {
    // Readable by a push handler on a locked phone, and never copied into a backup.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword('token', secret, { service, accessible }))) {
      throw new Error('The keychain refused the token');
    }
  },
  async erase(service) {
    await resetGenericPassword({ service });
  },
};
