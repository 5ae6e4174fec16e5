// What a phone provides, and nothing that it lacks. The network and SQLite are real.
for (const name of ['crypto', 'structuredClone', 'BroadcastChannel', 'navigator']) delete globalThis[name];
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter']) delete Intl[name];
delete Array.prototype.toSorted;
require('intl-pluralrules');

const device = {
  keychain: new Map(),
  keychainLocked: false,
  aeroplaneMode: false,
  networkListeners: new Set(),
  sqlite: new (require('better-sqlite3'))(':memory:'),
  setAeroplaneMode(on) {
    device.aeroplaneMode = on;
    for (const listener of device.networkListeners) listener({ isConnected: !on });
  },
  factoryReset() {
    Object.assign(device, {
      keychain: new Map(),
      keychainLocked: false,
      aeroplaneMode: false,
      sqlite: new device.sqlite.constructor(':memory:'),
    });
  },
};
globalThis.device = device;

const networkFetch = fetch;
globalThis.fetch = (...request) =>
  device.aeroplaneMode ? Promise.reject(new TypeError('Network request failed')) : networkFetch(...request);

jest.mock('@op-engineering/op-sqlite', () => {
  async function execute(source, values = []) {
    const statement = globalThis.device.sqlite.prepare(source);
    if (statement.reader) return { rows: statement.all(values) };
    statement.run(values);
    return { rows: [] };
  }
  let queue = Promise.resolve();
  function transaction(work) {
    const done = queue.then(async () => {
      await execute('begin');
      await work({ execute }).then(
        () => execute('commit'),
        (error) => execute('rollback').then(() => Promise.reject(error)),
      );
    });
    queue = done.catch(() => undefined);
    return done;
  }
  return { open: () => ({ execute, transaction }) };
});

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  async getGenericPassword({ service }) {
    if (globalThis.device.keychainLocked) throw new Error('Interaction is not allowed');
    return globalThis.device.keychain.get(service) ?? false;
  },
  setGenericPassword: async (username, password, { service }) =>
    globalThis.device.keychain.set(service, { username, password }),
  resetGenericPassword: async ({ service }) => globalThis.device.keychain.delete(service),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener(listener) {
    globalThis.device.networkListeners.add(listener);
    listener({ isConnected: !globalThis.device.aeroplaneMode });
    return () => globalThis.device.networkListeners.delete(listener);
  },
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screen = () => ({ x: 0, y: 0, width: 390, height: 3000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: screen,
    measureFirstChildLayout: screen,
    measureItemLayout: () => ({ ...screen(), height: 64 }),
  };
});
