export const firstPasswords = `
alter table users add column "passwordTemporary" smallint not null default 0;
alter table "signInCodes" add column "passwordDigest" text;
`;
