/**
 * Opens the app signed out, and gives what it fetched by the time it had settled on sign-in.
 * `bytes` counts headers and body as they crossed the link: 0 for a file from the cache.
 */
export async function visitSignIn(context, url) {
  const page = await context.newPage();
  const devtools = await context.newCDPSession(page);
  const fetched = new Map();
  devtools.on('Network.responseReceived', ({ requestId, type, response }) => {
    const { url, headers } = response;
    if (url.startsWith('http'))
      fetched.set(requestId, { url, type, encoding: headers['content-encoding'] });
  });
  devtools.on('Network.loadingFinished', ({ requestId, encodedDataLength }) => {
    if (fetched.has(requestId)) fetched.get(requestId).bytes = encodedDataLength;
  });
  await devtools.send('Network.enable');

  await page.goto(`${url}/app/`);
  await page.getByLabel('Phone number or e-mail').fill('ann@example.org');
  await page.waitForLoadState('networkidle');
  await page.close();
  return [...fetched.values()];
}
