import { Command, InvalidArgumentError } from 'commander';
import { join } from 'node:path';
import { isLoopback } from '../sign-in/redirects';
import { addOrganisation, addUser, printToken } from './accounts';

function portNumber(typed: string): number {
  if (/^\d+$/.test(typed) && Number(typed) <= 65_535) return Number(typed);
  throw new InvalidArgumentError('Give a number from 0 to 65535.');
}

function publicOrigin(typed: string): URL {
  const url = URL.parse(typed);
  const safe = url?.protocol === 'https:' || (url?.protocol === 'http:' && isLoopback(url));
  if (url && safe && url.href === `${url.origin}/`) return url;
  throw new InvalidArgumentError('Give an https:// address with no path.');
}

const program = new Command('satchel').description('The Satchel backend.');

const command = (parent: Command, usage: string, description: string) =>
  parent
    .command(usage)
    .description(description)
    .requiredOption('--data <dir>', 'the folder that holds the database and the files');

command(program, 'serve', 'Serve the API and the web app.')
  .option('--port <number>', 'the port; 0 takes a free one', portNumber, 8080)
  .option('--host <address>', 'the address to listen on', '127.0.0.1')
  .option('--public-url <url>', 'where users reach the server, if not on loopback', publicOrigin)
  .option('--trust-proxy <addresses>', 'proxies whose X-Forwarded-For is believed, by commas')
  .option('--web <dir>', 'the built web app', join(__dirname, '../../dist/web'))
  .option('--demo', 'create the demo organisation if it is absent, and print its passwords')
  // The other commands start faster without the server's libraries.
  .action(async (options) => (await import('./serve')).serve(options));

command(program, 'token <email>', 'Print a bearer token for scripts.')
  .option('--org <code>', 'the organisation, if the address is in several')
  .action(printToken);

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
