export const MAX_VIDEO_BYTES = 2 ** 31;

export function validateVideoFile({ size }) {
  return size > MAX_VIDEO_BYTES
    ? { file: 'This video is larger than 2 GB. Trim it, or export it at a lower quality.' }
    : {};
}

export function sizeInWords(bytes) {
  const megabytes = Math.max(bytes / 2 ** 20, 0.1);
  if (megabytes >= 1000) return `${Number((megabytes / 1024).toFixed(1))} GB`;
  return `${Number(megabytes.toFixed(megabytes < 10 ? 1 : 0))} MB`;
}
