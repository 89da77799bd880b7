// Playwright context options for a browser in which `person` is already signed in.
export async function signedInContext(url, person) {
  const localStorage = [
    { name: 'session-token', value: person.token },
    { name: 'session-user', value: JSON.stringify(await person.must.get('/me')) },
  ];
  return { baseURL: url, storageState: { cookies: [], origins: [{ origin: url, localStorage }] } };
}
