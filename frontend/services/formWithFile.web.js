export async function formWithFile({ uri, name }) {
  const data = new FormData();
  data.append('file', await (await fetch(uri)).blob(), name);
  return { data };
}
