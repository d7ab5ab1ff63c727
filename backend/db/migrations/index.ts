import { Migrator } from 'kysely';
import type { Db } from '../schema';
import { accounts } from './001-accounts';
import { content } from './002-content';
import { postgresSearch } from './003-postgres-search';
import { sqliteSearch } from './003-sqlite-search';
import { mentions } from './004-mentions';
import { editing } from './005-editing';
import { administration } from './006-administration';
import { identity } from './007-identity';
import { repositories } from './008-repositories';
import { gateways } from './009-gateways';
import { severalServers } from './010-several-servers';
import { keyMark } from './011-key-mark';
import { firstPasswords } from './012-first-passwords';
import { script } from './script';

const migrations = {
  '001-accounts': script(accounts),
  '002-content': script(content),
  '003-search': script({ sqlite: sqliteSearch, postgres: postgresSearch }),
  '004-mentions': script(mentions),
  '005-editing': script(editing),
  '006-administration': script(administration),
  '007-identity': script(identity),
  '008-repositories': script(repositories),
  '009-gateways': script(gateways),
  '010-several-servers': script(severalServers),
  '011-key-mark': script(keyMark),
  '012-first-passwords': script(firstPasswords),
};

/** Refuses a database that a newer Satchel has migrated further. */
export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
