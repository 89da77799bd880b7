export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_SIDE = 2000;
export const MAX_ATTACHMENTS = 9;
