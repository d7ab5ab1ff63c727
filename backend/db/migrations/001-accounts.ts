export const accounts = `
create table policies (
  id text primary key,
  "allowOffline" smallint not null,
  "offlineMaxDays" integer not null,
  "allowOpenIn" smallint not null,
  "allowPrint" smallint not null,
  "allowCopy" smallint not null,
  "allowScreenshot" smallint not null,
  "allowExternalLinks" smallint not null,
  "maxUploadMb" integer not null,
  "passcodeRequired" smallint not null,
  "wipeAfterFailedUnlocks" integer not null
);

create table organisations (
  id text primary key,
  code text not null unique,
  name text not null,
  "policyId" text not null references policies,
  "logPosition" bigint not null,
  "logFloor" bigint not null,
  "logStart" bigint not null
);

create table users (
  id text primary key,
  "orgId" text not null references organisations,
  email text not null,
  "displayName" text not null,
  role text not null,
  locale text not null,
  "homeFolderId" text not null,
  "passwordHash" text not null,
  "firstSignInAt" bigint,
  "accessRevision" bigint not null,
  unique ("orgId", email)
);

create table "groups" (
  id text primary key,
  "orgId" text not null references organisations,
  name text not null,
  "nameKey" text not null,
  unique ("orgId", "nameKey")
);

create table "groupMembers" (
  "groupId" text not null references "groups" on delete cascade,
  "userId" text not null references users,
  primary key ("userId", "groupId")
);
create index "groupMembersByGroup" on "groupMembers" ("groupId");

create table devices (
  id text primary key,
  "userId" text not null references users,
  "deviceUid" text not null,
  platform text not null,
  model text,
  "osVersion" text,
  serial text,
  imei text,
  "simId" text,
  "phoneNumber" text,
  "macAddress" text,
  ssid text,
  rooted smallint not null,
  "flagReason" text,
  held smallint not null,
  compliance text not null,
  reason text,
  "lastReportAt" bigint,
  "latestSessionId" text,
  "recoverySecret" text,
  "wipeRequestedAt" bigint,
  "wipeConfirmedAt" bigint,
  "createdAt" bigint not null,
  unique ("userId", "deviceUid")
);

create table sessions (
  id text primary key,
  "deviceId" text not null references devices,
  "proofHash" text not null,
  generation integer not null,
  state text not null,
  "createdAt" bigint not null
);
create index "sessionsByDevice" on sessions ("deviceId");

create table tokens (
  hash text primary key,
  "sessionId" text not null references sessions on delete cascade,
  kind text not null,
  generation integer not null,
  "expiresAt" bigint
);
create index "tokensBySession" on tokens ("sessionId", generation);

create table "signInCodes" (
  hash text primary key,
  "userId" text not null references users,
  challenge text not null,
  "redirectUri" text not null,
  "expiresAt" bigint not null
);

create table "signInAttempts" (
  key text not null,
  "createdAt" bigint not null
);
create index "signInAttemptsByKey" on "signInAttempts" (key, "createdAt");
`;
