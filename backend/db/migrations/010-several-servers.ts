export const severalServers = `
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
