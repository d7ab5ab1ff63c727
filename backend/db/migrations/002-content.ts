export const content = `
create table repositories (
  id text primary key,
  "orgId" text not null references organisations,
  name text not null,
  kind text not null,
  "baseUrl" text,
  "needsVpn" smallint not null,
  personal smallint not null
);
create index "repositoriesByOrganisation" on repositories ("orgId");

create table folders (
  id text primary key,
  "orgId" text not null references organisations,
  "repositoryId" text not null references repositories,
  "parentId" text references folders,
  path text not null,
  name text not null,
  "nameKey" text not null,
  "sortKey" text not null,
  "ownerId" text not null references users,
  "itemCount" integer not null,
  revision bigint not null,
  "updatedAt" bigint not null,
  "deletedAt" bigint,
  "deletedWith" text
);
create index "foldersByPath" on folders (path);
create index "foldersByName" on folders ("parentId", "sortKey", id);
create unique index "folderNames" on folders ("parentId", "nameKey") where "deletedAt" is null;
create index "deletedFolders" on folders ("orgId", "deletedAt", id) where "deletedAt" is not null;

create table "folderMembers" (
  "folderId" text not null references folders on delete cascade,
  "userId" text references users,
  "groupId" text references "groups" on delete cascade,
  permission text not null,
  unique ("userId", "folderId"),
  unique ("groupId", "folderId"),
  check (("userId" is null) <> ("groupId" is null))
);
create index "membersByFolder" on "folderMembers" ("folderId");

create table files (
  id text primary key,
  "orgId" text not null references organisations,
  "folderId" text not null references folders,
  name text not null,
  "nameKey" text not null,
  "sortKey" text not null,
  "searchText" text not null,
  "searchBucket" bigint not null,
  "mimeType" text not null,
  "sizeBytes" bigint not null,
  "currentVersionId" text not null,
  version integer not null,
  tags text not null,
  "createdBy" text not null references users,
  "updatedBy" text not null references users,
  "updatedAt" bigint not null,
  "deletedAt" bigint,
  revision bigint not null
);
create unique index "fileNames" on files ("folderId", "nameKey") where "deletedAt" is null;
create index "filesByName" on files ("folderId", "sortKey", id) where "deletedAt" is null;
create index "filesByDate" on files ("folderId", "updatedAt", id, "updatedBy", "deletedAt")
  where "deletedAt" is null;
create index "filesBySize" on files ("folderId", "sizeBytes", id) where "deletedAt" is null;
create index "filesByRevision" on files ("folderId", revision);
create index "deletedFiles" on files ("orgId", "deletedAt", id) where "deletedAt" is not null;

create table "fileVersions" (
  id text primary key,
  "fileId" text not null references files on delete cascade,
  number integer not null,
  "storageKey" text not null,
  checksum text not null,
  "sizeBytes" bigint not null,
  "createdBy" text not null references users,
  "createdAt" bigint not null,
  unique ("fileId", number)
);

create table departures (
  "folderId" text not null references folders on delete cascade,
  "fileId" text not null,
  revision bigint not null,
  primary key ("folderId", "fileId")
);
create index "departuresByRevision" on departures ("folderId", revision);

create table shares (
  id text primary key,
  "fileId" text not null references files on delete cascade,
  "sharedBy" text not null references users,
  "recipientId" text not null,
  permission text not null,
  "allowDownload" smallint not null,
  "expiresAt" bigint,
  revoked smallint not null,
  "createdAt" bigint not null
);
create index "sharesByFile" on shares ("fileId");
create index "sharesByRecipient" on shares ("recipientId");
create index "sharesByMaker" on shares ("sharedBy");

create table comments (
  id text primary key,
  "fileId" text not null references files on delete cascade,
  "authorId" text not null references users,
  body text not null,
  mentions text not null,
  "createdAt" bigint not null
);
create index "commentsByFile" on comments ("fileId", "createdAt");

create table "activityEvents" (
  id text primary key,
  "orgId" text not null references organisations,
  "actorId" text not null references users,
  "fileId" text references files on delete cascade,
  "folderId" text references folders on delete cascade,
  kind text not null,
  summary text not null,
  "createdAt" bigint not null
);
create index "activityByTime" on "activityEvents" ("orgId", "createdAt");
create index "activityByFile" on "activityEvents" ("fileId") where "fileId" is not null;
create index "activityByFolder" on "activityEvents" ("folderId") where "folderId" is not null;

create table changes (
  "orgId" text not null references organisations,
  position bigint not null,
  kind text not null,
  "folderId" text,
  "fileId" text,
  "subjectId" text,
  "createdAt" bigint not null,
  primary key ("orgId", position)
);

create table uploads (
  id text primary key,
  "userId" text not null references users,
  "clientId" text not null,
  destination text not null,
  "storageKey" text not null,
  "sizeBytes" bigint not null,
  "receivedBytes" bigint not null,
  "fileId" text,
  "touchedAt" bigint not null,
  unique ("userId", "clientId")
);

create table "openedFiles" (
  "userId" text not null references users,
  "fileId" text not null references files on delete cascade,
  "openedAt" bigint not null,
  primary key ("fileId", "userId")
);
create index "openedByTime" on "openedFiles" ("userId", "openedAt");

create table "favouriteFiles" (
  "userId" text not null references users,
  "fileId" text not null references files on delete cascade,
  primary key ("userId", "fileId")
);
create index "favouritesByFile" on "favouriteFiles" ("fileId");

create table "favouriteFolders" (
  "userId" text not null references users,
  "folderId" text not null references folders on delete cascade,
  primary key ("userId", "folderId")
);
create index "favouritesByFolder" on "favouriteFolders" ("folderId");

create table "discardedBlobs" (
  "storageKey" text primary key,
  "sparedUntil" bigint not null default 0
);

create table "backupHolds" (id text primary key, "heldUntil" bigint not null);
`;
