import { sql, type SqlBool } from 'kysely';

export const childPath = (parentPath: string, id: string) => `${parentPath}${id}/`;

/** From the root down to the folder itself. */
export const idsOnPath = (path: string) => path.split('/').slice(0, -1);

/** Empty for a root. */
export const parentPath = (path: string) => path.replace(/[^/]+\/$/, '');

/** The folder at `path` and all below it, as a range of the path index. */
export const within = (path: string) =>
  sql<SqlBool>`(folders.path >= ${path} and folders.path < ${`${path}~`})`;
