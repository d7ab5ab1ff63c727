const tables = `
create table "blobPieces" (
  "storageKey" text not null,
  start bigint not null,
  length integer not null,
  "objectId" text not null,
  primary key ("storageKey", start)
);

create table "sharedParts" (
  name text primary key,
  "originalKey" text not null,
  "storageKey" text not null,
  "sizeBytes" bigint not null,
  "mimeType" text not null
);
`;

// The tables stay empty on SQLite.
export const severalServers = {
  sqlite: tables,
  postgres: `${tables}create index "versionsByBlob" on "fileVersions" ("storageKey");`,
};
