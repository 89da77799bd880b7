import { ticketUrl } from './files';

// Browsers allow a new tab only just after a tap, so it is opened before the wait for the ticket.
export async function openFile(key) {
  const tab = window.open('', '_blank');
  if (!tab) throw new Error('Your browser blocked the new tab. Allow pop-ups and try again.');
  tab.opener = null;
  try {
    tab.location.href = await ticketUrl(key);
  } catch (error) {
    tab.close();
    throw error;
  }
}
