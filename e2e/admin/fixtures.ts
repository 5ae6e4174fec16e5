import { test as base, expect } from '@playwright/test';
import { type StandIn, startStandIn } from './stand-in';

export const test = base.extend<{ office: StandIn }>({
  async office({ page }, run) {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on(
      'console',
      (message) => message.text().includes('Content Security Policy') && faults.push(message.text()),
    );
    const office = await startStandIn();
    await run(office);
    await office.close();
    expect(faults).toEqual([]);
  },
});
