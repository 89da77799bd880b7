import { downloadedItems, useTransfers } from '../../../services/videoDownloads';

export function useDownloads() {
  // Each finished or removed download changes this store, and the folder is then read again.
  useTransfers();
  return downloadedItems();
}
