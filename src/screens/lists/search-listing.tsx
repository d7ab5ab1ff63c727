import { useTranslation } from 'react-i18next';
import { codeText } from '../../lib/translation';
import type { Search } from '../../state/search';
import { EmptyList, Loading } from '../../ui/EmptyList';
import type { Listing } from './EntryList';

export function searchListing(search: Search): Listing {
  return {
    key: `search ${search.answeredQuery}`,
    entries: search.files,
    located: true,
    empty: <NoHits search={search} />,
    onEnd: search.more,
  };
}

function NoHits({ search }: { search: Search }) {
  const { t } = useTranslation();
  if (search.error) {
    const action = { label: t('common.retry'), onPress: search.reload };
    return <EmptyList icon="alert-circle-outline" text={codeText(search.error)} action={action} />;
  }
  if (!search.answered) return <Loading />;
  return <EmptyList icon="search" text={t('search.noResults', { query: search.query })} />;
}
