import { button, field } from './app.js';

export const entry = (page, name) =>
  page.getByRole('group', { name: `${name} entry`, exact: true });

export async function addTest(page, name, value, { search = name, unit } = {}) {
  await field(page, 'Search tests').fill(search);
  await button(page, `Add ${name}`).click();
  if (unit) await entry(page, name).getByRole('radio', { name: unit, exact: true }).click();
  await field(page, `${name} result`).fill(value);
}
