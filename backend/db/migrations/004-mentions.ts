export const mentions = `
alter table "activityEvents" add column path text not null default '';

create table mentions (
  "eventId" text not null references "activityEvents" on delete cascade,
  "userId" text not null references users,
  seen smallint not null,
  primary key ("eventId", "userId")
);
create index "mentionsByUser" on mentions ("userId", seen);
`;
