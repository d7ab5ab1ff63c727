export const postgresSearch = `
create extension if not exists pg_trgm;

create index "filesInSearchOrder" on files ("orgId", "sortKey", id) where "deletedAt" is null;
create index "filesByTrigram" on files using gin ("searchText" gin_trgm_ops)
  where "deletedAt" is null;
`;
