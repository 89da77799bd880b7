// Only phones download videos.
export const DownloadsLink = () => null;
