export const identity = `
create table providers (
  "orgId" text primary key references organisations,
  issuer text not null,
  "clientId" text not null,
  "sealedSecret" text not null,
  "allowPasswords" smallint not null,
  "trustAddresses" smallint not null
);

create table "providerAccounts" (
  "userId" text primary key references users on delete cascade,
  "orgId" text not null references organisations,
  issuer text not null,
  subject text not null,
  unique ("orgId", issuer, subject)
);

create table "handOffs" (
  "stateHash" text primary key,
  "orgId" text not null references organisations,
  nonce text not null,
  verifier text not null,
  "callbackUri" text not null,
  query text not null,
  "startedAt" bigint not null
);
create index "handOffsByAge" on "handOffs" ("startedAt");

create table "deviceManagement" (
  "orgId" text primary key references organisations,
  "requireEnrolment" smallint not null default 0,
  "enrolmentTokenHash" text,
  "enrolmentTokenCreatedAt" bigint,
  "mdmKeyHash" text unique,
  "mdmKeyCreatedAt" bigint
);

create table "mdmReports" (
  "orgId" text not null references organisations,
  serial text not null,
  email text not null,
  enrolled smallint not null,
  reason text,
  primary key ("orgId", serial)
);

alter table devices add column "enrolmentTokenHash" text;
alter table devices add column "enrolledByAdmin" smallint not null default 0;
alter table devices add column "mdmSerial" text;
alter table devices add column "mdmReason" text;
alter table devices add column enrolment text not null default 'none';
create index "devicesByMdmSerial" on devices ("mdmSerial");
`;
