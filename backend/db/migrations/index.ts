import { Migrator, sql, type Migration } from 'kysely';
import type { Db } from '../schema';
import { accounts } from './001-accounts';
import { content } from './002-content';
import { sqliteSearch } from './003-sqlite-search';
import { mentions } from './004-mentions';
import { editing } from './005-editing';
import { administration } from './006-administration';

/** Statements end at a semicolon that is followed by an unindented `create` or `alter`. */
function script(text: string): Migration {
  return {
    async up(db) {
      for (const statement of text.split(/(?<=;)\n+(?=create|alter)/)) {
        await sql.raw(statement).execute(db);
      }
    },
  };
}

const migrations = {
  '001-accounts': script(accounts),
  '002-content': script(content),
  '003-sqlite-search': script(sqliteSearch),
  '004-mentions': script(mentions),
  '005-editing': script(editing),
  '006-administration': script(administration),
};

/** Refuses a database that a newer Satchel has migrated further. */
export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
