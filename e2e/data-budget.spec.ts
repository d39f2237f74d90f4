import { expect, test, type MemberApp } from './support';

/** Returns a map of the bytes received for each API URL, headers included. */
async function recordTraffic({
  page,
}: MemberApp): Promise<Map<string, number>> {
  const session = await page.context().newCDPSession(page);
  const urlsByRequestId = new Map<string, string>();
  const bytesByUrl = new Map<string, number>();
  session.on('Network.requestWillBeSent', ({ requestId, request }) =>
    urlsByRequestId.set(requestId, request.url),
  );
  session.on('Network.loadingFinished', ({ requestId, encodedDataLength }) => {
    const url = urlsByRequestId.get(requestId) ?? '';
    if (url.includes('/api/')) {
      bytesByUrl.set(url, (bytesByUrl.get(url) ?? 0) + encodedDataLength);
    }
  });
  await session.send('Network.enable');
  return bytesByUrl;
}

function sumBytes(entries: [string, number][]): number {
  return entries.reduce((total, [, byteCount]) => total + byteCount, 0);
}

test("a member's Home stays within the data budget", async ({
  app,
  createMember,
}) => {
  const traffic = await recordTraffic(app);
  await app.signIn(await createMember({ hasPhoto: true }));
  await expect
    .poll(() => [...traffic.keys()].join())
    .toMatch(/me\/card.*media|media.*me\/card/);
  await app.page.waitForLoadState('networkidle');
  expect(sumBytes([...traffic])).toBeLessThan(150_000);
  const loadedUrls = new Set(traffic.keys());
  traffic.clear();

  await app.page.reload({ waitUntil: 'networkidle' });

  await expect.poll(() => [...traffic.keys()].join()).toContain('/me/card');
  // A concurrent test may publish an article, whose thumbnail is a new URL.
  const repeatedTraffic = [...traffic].filter(([url]) => loadedUrls.has(url));
  expect(sumBytes(repeatedTraffic)).toBeLessThan(5_000);
});
