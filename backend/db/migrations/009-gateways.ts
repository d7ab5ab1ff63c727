export const gateways = `
create table gateways (
  id text primary key,
  "orgId" text not null references organisations,
  name text not null,
  "nameKey" text not null,
  "secretHash" text not null,
  "sealedHostKey" text not null,
  "lastSeenAt" bigint,
  "createdAt" bigint not null,
  unique ("orgId", "nameKey")
);
create table "gatewayRoutes" (
  "gatewayId" text not null references gateways on delete cascade,
  "linkId" text not null,
  target text not null,
  "nodeUrl" text not null,
  "connectedAt" bigint not null,
  "seenAt" bigint not null,
  primary key ("gatewayId", "linkId", target)
);
`;
