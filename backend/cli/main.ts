import { Command } from 'commander';
import { withSettings } from '../operations/settings';
import { addOrganisation, addUser, printToken, resetKey } from './accounts';
import { addGatewayCommand } from './gateway';
import { dataSettings, serveSettings } from './settings';

const program = new Command('satchel').description('The Satchel backend.');

const command = (parent: Command, usage: string, description: string) =>
  withSettings(parent.command(usage).description(description), dataSettings);

withSettings(command(program, 'serve', 'Serve the API and the web app.'), serveSettings)
  // The other commands start faster without the server's libraries.
  .action(async (options) => (await import('./serve')).serve(options));

addGatewayCommand(program);

command(program, 'token <email>', 'Print a bearer token for scripts.')
  .option('--org <code>', 'the organisation, if the address is in several')
  .action(printToken);

command(program, 'backup <file>', 'Write all data to a new file. Servers may be running.').action(
  async (file, options) => (await import('./backup')).writeBackup(file, options),
);
command(program, 'restore <file>', 'Fill an empty folder or database from a backup.').action(
  async (file, options) => (await import('./backup')).restoreBackup(file, options),
);

const key = program.command('key').description('Manage the secret key.');
command(key, 'reset', 'Give up a lost secret key for the present one.').action(resetKey);

const organisations = program.command('org').description('Manage organisations.');
command(organisations, 'create <code> <name>', 'Create an organisation.').action(addOrganisation);

const users = program.command('user').description('Manage users.');
command(users, 'add <email>', 'Add a user, and print their generated password.')
  .requiredOption('--org <code>', 'the organisation')
  .option('--name <name>', 'the name that colleagues see')
  .option('--admin', 'make the user an administrator')
  .option('--password-stdin', 'read the password from standard input instead')
  .action(addUser);

// The data folder holds company files and recovery secrets.
process.umask(0o077);

program.parseAsync().catch((error: Error) => program.error(`error: ${error.message}`));
