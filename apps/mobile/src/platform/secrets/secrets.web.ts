import { createStore, del, get, set } from 'idb-keyval';
import type { Secrets } from './types';

/** The browser keeps the key, and lets scripts use it but not read it. */
interface Sealed {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

const name = 'AES-GCM';
const vault = createStore('conference-secrets', 'sealed');

export const secrets: Secrets = {
  async read(id) {
    const sealed = await get<Sealed>(id, vault);
    if (!sealed) return undefined;
    return new TextDecoder().decode(
      await crypto.subtle.decrypt({ name, iv: sealed.iv }, sealed.key, sealed.data),
    );
  },
  async write(id, secret) {
    const key = await crypto.subtle.generateKey({ name, length: 256 }, false, ['encrypt', 'decrypt']);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const data = await crypto.subtle.encrypt({ name, iv }, key, new TextEncoder().encode(secret));
    await set(id, { key, iv, data } satisfies Sealed, vault);
  },
  erase: (id) => del(id, vault),
};
