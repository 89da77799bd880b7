// A browser keeps no files for us.
export const DownloadCard = () => null;
