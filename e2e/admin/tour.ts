import type { Page } from '@playwright/test';
import { addSampleEdition } from './sample';
import type { StandIn } from './stand-in';
import { button, enterCode, FIRST_TALK, goTo } from './steps';

/** Visits each page and dialog, and lets `look` see it. */
export async function tour(
  page: Page,
  office: StandIn,
  look: (name: string) => Promise<void>,
): Promise<void> {
  const dialog = page.getByRole('dialog').last();
  const press = (name: string): Promise<void> => button(page, name).last().click();
  const tab = (name: string): Promise<void> => page.getByRole('tab', { name }).click();
  async function at(name: string, text: string): Promise<void> {
    await page.getByText(text).last().waitFor();
    await look(name);
  }
  async function inDialog(name: string, opener: string, text: string): Promise<void> {
    await press(opener);
    await at(name, text);
    await button(dialog, 'Close').click();
  }

  await page.goto(`${office.url}/admin/`);
  await at('sign-in', 'Send me a code');
  await enterCode(page);
  await at('welcome', 'There is no edition yet');
  await addSampleEdition(office);
  await page.reload();
  await at('checklist', 'steps are left');
  await inDialog('new-edition', 'New edition', 'Start from');
  await inDialog('deactivate', 'Deactivate', 'announced soon');
  await tab('Details');
  await at('details', 'Accent colour');
  await tab('Documents');
  await press('Use the template: Terms of use');
  await at('documents', 'left to fill in');
  await goTo(page, 'Programme');
  await at('discard', 'Discard your changes?');
  await press('Discard');

  await at('sessions', FIRST_TALK);
  await press(FIRST_TALK);
  await dialog.getByLabel('Start: time').fill('10:30');
  await at('session', 'is also needed');
  await press('Save');
  await tab('Grid');
  await page.reload();
  await at('grid', 'Room clash');
  await inDialog('review', 'Review and publish', 'will be told');
  await tab('Speakers');
  await at('speakers', 'Fictional City Council');
  await inDialog('speaker', 'Aisha Haddad', 'Biography');
  await tab('Rooms');
  await at('rooms', 'Studio');
  await inDialog('room', 'Studio', 'Edit room');
  await tab('Releases');
  await at('releases', 'Current');
  await inDialog('go-back', 'Go back to release 1', 'is lost');

  await goTo(page, 'Team');
  await inDialog('invite', 'Invite an organiser', 'E-mail address');
  await press('New token');
  await dialog.getByRole('textbox').fill('Ticketing');
  await inDialog('token', 'Create', 'Copy it now');
  await at('team', 'Ticketing');
  await goTo(page, 'Audit log');
  await at('log', 'Changed a session');
}
