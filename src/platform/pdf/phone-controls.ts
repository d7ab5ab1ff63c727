import { createPageSearch, type PageMatch } from './page-search';
import type { PdfControls, PdfSurfaceProps } from './types';

/** Find and copy from the backend's page texts, since react-native-pdf can do neither. */
export function createPhoneControls(
  { readPageTexts, events }: Pick<PdfSurfaceProps, 'readPageTexts' | 'events'>,
  view: { page(): number; goTo(page: number): void },
): PdfControls {
  let search: ReturnType<typeof createPageSearch> | undefined;
  let matches: PageMatch[] = [];
  let current = 0;
  let latestQuery = '';

  function show(index: number) {
    current = index;
    const match = matches[index];
    if (match) view.goTo(match.page);
    const { length: total } = matches;
    events.onFindings({ current: match ? index + 1 : 0, total, excerpt: match?.excerpt });
  }

  async function find(query: string) {
    latestQuery = query;
    matches = [];
    if (!query) return;
    search ??= createPageSearch(await readPageTexts());
    if (query !== latestQuery) return;
    matches = search(query);
    const ahead = matches.findIndex(({ page }) => page >= view.page());
    show(Math.max(0, ahead));
  }

  return {
    goTo: view.goTo,
    find: (query) => void find(query).catch(events.onFindError),
    findNext(step) {
      if (matches.length > 0) show((current + step + matches.length) % matches.length);
    },
    pageText: async (page) => (await readPageTexts())[page - 1] ?? '',
  };
}
