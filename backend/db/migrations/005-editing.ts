export const editing = `
create table "editingSessions" (
  id text not null,
  "userId" text not null references users,
  "fileId" text not null references files on delete cascade,
  "versionId" text not null,
  language text not null,
  "targetId" text not null,
  "targetName" text not null,
  "targetVersion" integer not null,
  sequence bigint not null,
  "savedDigest" text,
  "touchedAt" bigint not null,
  primary key ("fileId", "userId", id)
);
`;
