export async function formWithFile({ uri, name, mimeType }) {
  const data = new FormData();
  // React Native streams the file from its URI, and adds the boundary to the header.
  data.append('file', { uri, name, type: mimeType ?? 'application/octet-stream' });
  return {
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    transformRequest: (form) => form,
  };
}
