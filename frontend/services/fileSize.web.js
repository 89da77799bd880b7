export const fileSize = async (uri) => (await (await fetch(uri)).blob()).size;
