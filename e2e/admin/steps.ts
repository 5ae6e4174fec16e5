import type { Locator, Page } from '@playwright/test';
import { CODE, ORGANISER } from './stand-in';

export const FIRST_TALK = 'Open data for small towns';

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

export async function enterCode(page: Page, code = CODE): Promise<void> {
  await page.getByLabel('E-mail address').fill(ORGANISER);
  await button(page, 'Send me a code').click();
  await page.getByLabel('Code', { exact: true }).fill(code);
  await button(page, 'Sign in').click();
}

export async function signIn(page: Page, url: string): Promise<void> {
  await page.goto(url);
  await enterCode(page);
  await page.getByRole('navigation').waitFor();
}

export async function goTo(page: Page, name: string, tab?: string): Promise<void> {
  await page.getByRole('navigation').getByRole('link', { name }).click();
  if (tab) await page.getByRole('tab', { name: tab }).click();
}
