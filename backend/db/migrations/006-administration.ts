export const administration = `
alter table users add column disabled smallint not null default 0;
alter table users add column "searchText" text not null default '';
alter table "groups" add column "searchText" text not null default '';

create table "adminActions" (
  id text primary key,
  "orgId" text not null references organisations,
  position bigint not null,
  "actorId" text not null references users,
  "actorEmail" text not null,
  topic text not null,
  verb text not null,
  subject text not null,
  details text not null,
  "searchText" text not null,
  "createdAt" bigint not null,
  unique ("orgId", position)
);
`;
