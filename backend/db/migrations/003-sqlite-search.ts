// A file's place starts with the first bytes of its sort key, so the trigram index, which gives
// rows by place, gives them nearly in name order.
const firstPlace = 'new."searchBucket" << 31';

const enter = `
  insert into "searchPlaces" select coalesce(max(place) + 1, ${firstPlace}), new.id
    from "searchPlaces" where place between ${firstPlace} and (${firstPlace}) + 0x7fffffff;
  insert into "searchTrigrams" (rowid, text) values (last_insert_rowid(), new."searchText");`;

const leave = `
  delete from "searchTrigrams"
    where rowid = (select place from "searchPlaces" where "fileId" = old.id);
  delete from "searchPlaces" where "fileId" = old.id;`;

// SQLite answers from a partial index alone only if it also holds the column in its condition.
export const sqliteSearch = `
create index "filesInSearchOrder" on files ("orgId", "sortKey", id, "searchText", "deletedAt")
  where "deletedAt" is null;

create table "searchPlaces" (place integer primary key, "fileId" text not null unique);

create virtual table "searchTrigrams" using fts5(
  text, tokenize = 'trigram case_sensitive 1', content = '', contentless_delete = 1, detail = none
);

create trigger "indexNewFile" after insert on files begin ${enter}
end;

create trigger "indexChangedFile" after update of "searchText" on files
when old."searchText" <> new."searchText" begin ${leave} ${enter}
end;

create trigger "indexPurgedFile" after delete on files begin ${leave}
end;
`;
