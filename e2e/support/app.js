import { test as base, expect } from '@playwright/test';
import { signedInContext } from '../../testing/browserSession.js';
import { peopleOn } from '../../testing/people.js';

const url = process.env.TEST_SERVER_URL;

export { expect };
export const people = peopleOn({ url, logFile: process.env.TEST_SERVER_LOG });

// Stands in for the browser's notification centre, which a test cannot see into.
function recordNotifications(permission) {
  window.shownNotifications = [];
  window.Notification = class {
    static permission = permission;
    static requestPermission = async () => permission;
    constructor(title, options) {
      window.shownNotifications.push({ title, ...options });
    }
    close() {}
  };
}

export const shownNotifications = (page) => page.evaluate(() => window.shownNotifications);

export const test = base.extend({
  // open(person, path) gives a page in a browser of its own; with null for the person, signed out.
  // Any test fails if one of its pages throws, logs an error or contacts another host.
  open: async ({ browser }, use) => {
    const contexts = [];
    const faults = [];
    await use(async (person, path = '/', { notifications = 'granted', ...options } = {}) => {
      const context = await browser.newContext({
        ...(person && (await signedInContext(url, person))),
        ...options,
      });
      contexts.push(context);
      await context.addInitScript(recordNotifications, notifications);
      const page = await context.newPage();
      page.on('pageerror', (error) => faults.push(error.stack || error.message));
      page.on('console', (message) => {
        const aboutNetwork = /Failed to load resource|WebSocket connection/.test(message.text());
        if (message.type() === 'error' && !aboutNetwork) faults.push(message.text());
      });
      function noteStranger(call) {
        const { protocol, host } = new URL(call.url());
        if (/^(http|ws)/.test(protocol) && host !== new URL(url).host)
          faults.push(`Contacted ${call.url()}`);
      }
      page.on('request', noteStranger).on('websocket', noteStranger);
      await page.goto(`/app${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

const named = (name) => ({ name, exact: true });

// Screens below the open one stay in the page, so each of these looks only at what is on show.
export const button = (page, name) => page.getByRole('button', named(name));
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (page, words) => page.getByText(words).filter({ visible: true }).first();
export const choose = (page, name) => page.getByRole('radio', named(name)).click();
export const openTab = (page, name) => page.getByRole('tab', named(name)).click();
export const answerDialog = (page, name) => button(page.getByRole('dialog'), name).click();

export async function pickFiles(page, buttonName, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles(files);
}

export async function signInByHand(page, identity) {
  await field(page, 'Phone number or e-mail').fill(identity);
  await button(page, 'Send code').click();
  await field(page, '6-digit code').waitFor();
  await field(page, '6-digit code').fill(await people.codeFor(identity));
  await button(page, 'Sign in').click();
}
