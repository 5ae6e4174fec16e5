import {
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { DEMO_NOW, startWorld } from '../../../e2e/support/world';
import { App } from '../src/app/App';
import { launch } from '../src/app/launch';

configure({ asyncUtilTimeout: 30_000 });
// Sync writes the store whenever replies come, which no `act` can wrap.
const logError = console.error;
console.error = (message, ...rest) => void (String(message).includes('act(') || logError(message, ...rest));
const realNow = Date.now;
const began = realNow();
Date.now = () => DEMO_NOW + realNow() - began;

let world, launched;
function open() {
  launched = launch({ serverUrl: world.url });
  render(<App launched={launched} />);
}
async function close() {
  cleanup();
  await launched.stop();
}
beforeEach(async () => {
  device.factoryReset();
  world = await startWorld();
  open();
});
afterEach(async () => {
  await close();
  await world.stop();
});

const press = async (name) => fireEvent.press(await screen.findByLabelText(name));
const openItinerary = async () => fireEvent.press(await screen.findByTestId('tab-itinerary'));
const rows = () => screen.queryAllByTestId('session-row');

async function signIn(email = 'person0@demo.example') {
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  await press('Send me a code');
  fireEvent.changeText(await screen.findByLabelText('Code'), await world.nextCode(email));
  await press('Continue');
  await screen.findAllByTestId('session-row');
}
async function starAt(time) {
  const row = await waitFor(
    () =>
      rows().find((each) => within(each).queryByText(new RegExp(`^${time}`))) ??
      Promise.reject(new Error('No such row')),
  );
  fireEvent.press(within(row).getByTestId('favourite-star'));
}
async function expectItinerary(time) {
  await openItinerary();
  await waitFor(() => expect(rows()).toHaveLength(1));
  expect(within(rows()[0]).getByText(new RegExp(`^${time}`))).toBeOnTheScreen();
}

test('check 1: an empty itinerary leads to Programme', async () => {
  await signIn();
  await openItinerary();
  await screen.findByText('No sessions saved yet');
  await press('Go to Programme');
  expect(await screen.findByText('Demo sessions')).toBeOnTheScreen();
});

test('check 2: a starred session is listed under its day at 10:00', async () => {
  await signIn();
  await starAt('10:00');
  await expectItinerary('10:00');
  expect(screen.getAllByRole('heading', { name: 'Wed 9 Jun' })[0]).toBeOnTheScreen();
});

test('check 3: only demos are in Demo sessions', async () => {
  await signIn();
  await press('Demo sessions');
  await screen.findAllByText(/Demo Stage/);
  expect(screen.getAllByText(/Demo Stage/)).toHaveLength(rows().length);
});

test('check 9: switching needs no sign-in and swaps the favourites', async () => {
  await signIn('person1@demo.example');
  await starAt('10:00');
  await press('Accounts: Acme Datos');
  await press('Add account');
  await signIn();
  await starAt('11:00');
  await expectItinerary('11:00');
  await press('Accounts: Lucía Muñoz');
  await press('Acme Datos, Company');
  await expectItinerary('10:00');
});

test('check 10: the programme and the queue survive an offline restart, and no token is in the store', async () => {
  await signIn();
  device.setAeroplaneMode(true);
  await starAt('10:00');
  await close();
  open();
  await screen.findAllByTestId('session-row');
  await screen.findByText('Offline, showing saved data');
  await expectItinerary('10:00');
  expect(await world.starsOf('person-0')).toEqual([]);
  device.setAeroplaneMode(false);
  await launched.started;
  await launched.runtime.sync.runAll();
  expect(await world.starsOf('person-0')).toHaveLength(1);
  const [{ password }] = device.keychain.values();
  expect(device.sqlite.serialize().includes('person-0')).toBe(true);
  expect(device.sqlite.serialize().includes(password)).toBe(false);
});

test('a keychain that cannot be read signs nobody out', async () => {
  await signIn();
  await close();
  device.keychainLocked = true;
  open();
  await launched.started;
  await launched.runtime.sync.runAll();
  expect(await screen.findByLabelText('Accounts: Lucía Muñoz')).toBeOnTheScreen();
});
