import type { Page } from '@playwright/test';

/** The replies that a page receives while `work` runs, with their size on the wire, headers included. */
export async function trafficDuring(page: Page, work: () => Promise<unknown>) {
  const session = await page.context().newCDPSession(page);
  const replies = new Map<string, { url: string; bytes: number }>();
  session.on('Network.requestWillBeSent', ({ requestId, request }) => {
    if (request.url.startsWith('http')) replies.set(requestId, { url: request.url, bytes: 0 });
  });
  session.on('Network.loadingFinished', ({ requestId, encodedDataLength }) => {
    const reply = replies.get(requestId);
    if (reply) reply.bytes = encodedDataLength;
  });
  await session.send('Network.enable');
  await work();
  await session.detach();
  const all = [...replies.values()];
  return { replies: all, bytes: all.reduce((sum, reply) => sum + reply.bytes, 0) };
}
