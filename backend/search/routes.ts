import { searchQuery, searchResult } from '../../contract/browsing';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { searchFiles } from './search';

export function searchRoutes(api: Api, context: Context) {
  api.get(
    '/search',
    {
      schema: {
        summary: 'Search names and tags',
        querystring: searchQuery,
        response: { 200: searchResult },
      },
    },
    ({ caller, query }) => searchFiles(context, caller, query),
  );
}
