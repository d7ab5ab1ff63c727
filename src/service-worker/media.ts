// Answers a player's ranges by asking the page that holds the key. Nothing is kept here.
import {
  claimRequest,
  mediaPath,
  type RangeAnswer,
  type RangeQuestion,
} from '../platform/media-url-types';

declare const self: ServiceWorkerGlobalScope;

export function answerMediaRequests(): void {
  self.addEventListener('message', (event) => {
    if (event.data === claimRequest) event.waitUntil(self.clients.claim());
  });
  self.addEventListener('fetch', (event) => {
    const { origin, pathname } = new URL(event.request.url);
    if (origin !== self.location.origin || !pathname.startsWith(mediaPath)) return;
    event.respondWith(askPage(event, pathname.slice(mediaPath.length)));
  });
}

async function askPage({ request, clientId }: FetchEvent, mediaToken: string): Promise<Response> {
  // Opened as a page, the address would bring up the browser's own player and its download button.
  const page = request.mode === 'navigate' ? undefined : await self.clients.get(clientId);
  if (!page) return new Response(null, { status: 404, headers: { 'Cache-Control': 'no-store' } });
  const { port1, port2 } = new MessageChannel();
  const answer = await new Promise<RangeAnswer | null>((resolve) => {
    port1.onmessage = ({ data }) => resolve(data);
    const question: RangeQuestion = { mediaToken, range: request.headers.get('Range') };
    page.postMessage(question, [port2]);
  });
  port1.close();
  return answer ? new Response(answer.body, answer) : Response.error();
}
