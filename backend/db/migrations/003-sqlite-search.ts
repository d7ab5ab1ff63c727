// A file's place starts with the first bytes of its sort key, so the trigram index, which gives
// rows by place, gives them nearly in name order. Its keys are repeated there, where a bucket's rows
// lie together and are read several times faster than from `files`.
const firstPlace = 'new."searchBucket" << 31';

// The line break makes the last two letters the start of a trigram too.
const enter = `
  insert into "searchPlaces"
    select coalesce(max(place) + 1, ${firstPlace}), new.id, new."sortKey", new."searchText"
    from "searchPlaces" where place between ${firstPlace} and (${firstPlace}) + 0x7fffffff;
  insert into "searchTrigrams" (rowid, text)
    values (last_insert_rowid(), new."searchText" || char(10));`;

const leave = `
  delete from "searchTrigrams"
    where rowid = (select place from "searchPlaces" where id = old.id);
  delete from "searchPlaces" where id = old.id;`;

// SQLite answers from a partial index alone only if it also holds the column in its condition.
export const sqliteSearch = `
create index "filesInSearchOrder" on files ("orgId", "sortKey", id, "searchText", "deletedAt")
  where "deletedAt" is null;

create table "searchPlaces" (
  place integer primary key,
  id text not null unique,
  "sortKey" text not null,
  "searchText" text not null
);

create virtual table "searchTrigrams" using fts5(
  text, tokenize = 'trigram case_sensitive 1', content = '', contentless_delete = 1, detail = none
);

create virtual table "searchVocabulary" using fts5vocab("searchTrigrams", row);

create trigger "indexNewFile" after insert on files begin ${enter}
end;

create trigger "indexChangedFile" after update of "searchText" on files
when old."searchText" <> new."searchText" begin ${leave} ${enter}
end;

create trigger "indexPurgedFile" after delete on files begin ${leave}
end;
`;
