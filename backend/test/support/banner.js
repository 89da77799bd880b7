import { bannerOf } from '../../../domain/alerts.js';
import { statusLine } from '../../../domain/alertWords.js';

/** The alert on the patient's banner, with its `status` and `line`, as the app works them out. */
export async function bannerFor(patient) {
  const { items } = await patient.must.get('/alerts?unseen=true&limit=1');
  if (items.length === 0) return null;
  const { alert } = bannerOf(items, { warnings: 0, notes: 0 });
  const { status, text } = statusLine(alert, (await patient.must.get('/me')).adviser, Date.now());
  return { ...alert, status, line: text };
}
