// A browser keeps no files for us.
export function removeUserFolders() {}
