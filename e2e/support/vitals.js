import { button, field } from './app.js';

export const readingCards = (page) => page.getByTestId('reading').filter({ visible: true });

/** From Health or Trends. `values` maps a field's label to what is typed in it. */
export async function logReading(page, name, values) {
  await button(page, `Add ${name}`).click();
  for (const [label, typed] of Object.entries(values)) await field(page, label).fill(typed);
  await button(page, 'Save reading').click();
}

export const storedReadings = async (patient) => (await patient.must.get('/vitals')).items;
