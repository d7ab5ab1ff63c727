export const repositories = `
alter table repositories add column username text;
alter table repositories add column "sealedPassword" text;
alter table repositories add column "scanDueAt" bigint not null default 0;
alter table repositories add column "scannedAt" bigint;
alter table repositories add column problem text;
alter table repositories add column removed smallint not null default 0;

alter table folders add column "sourceName" text;
alter table folders add column unread smallint not null default 0;
alter table folders add column "sourceTurn" bigint not null default 0;
alter table folders add column "leasedUntil" bigint not null default 0;
create index "rootFolders" on folders ("repositoryId") where "parentId" is null;

alter table files add column "sourceName" text;
alter table files add column "sourceStamp" text;

alter table "fileVersions" add column "foundIn" text;
`;
