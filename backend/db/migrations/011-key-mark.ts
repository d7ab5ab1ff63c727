export const keyMark = `
create table "keyMark" (id smallint primary key check (id = 1), mark text not null);
`;
