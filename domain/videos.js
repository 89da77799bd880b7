export const MAX_VIDEO_BYTES = 2 ** 31;

export function validateVideoFile({ size }) {
  return size > MAX_VIDEO_BYTES
    ? { file: 'This video is larger than 2 GB. Trim it, or export it at a lower quality.' }
    : {};
}
