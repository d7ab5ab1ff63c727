// rclone gives causes as text alone. The text is not passed on, since it names files.
import { json } from 'node:stream/consumers';
import { SatchelError } from '../../../contract/errors';
import {
  MayPass,
  nameTaken,
  nothingThere,
  refused,
  signInRefused,
  sourceFull,
  unreachable,
} from './failures';
import type { Reply } from './http';

/**
 * A server that needs a moment sends an interim answer, which SMB never signs. Where signing is
 * required, rclone up to at least 1.73 takes that for a forgery and fails the request.
 */
class SigningFault extends SatchelError {
  constructor() {
    super(
      'repository_refused',
      'This rclone fails on slow answers from an SMB server that requires signing. Install smbclient, update rclone, or turn on SMB encryption at the server.',
    );
  }
}

class AFolder extends SatchelError {
  constructor() {
    super('not_found', 'That is a folder.');
  }
}

export const isSigningFault = (error: unknown) => error instanceof SigningFault;
export const isAFolder = (error: unknown) => error instanceof AFolder;

const causes: [RegExp, () => SatchelError][] = [
  [/signing required/, () => new SigningFault()],
  [/is a directory/, () => new AFolder()],
  [/logon|user account|account has|password|guest account/i, signInRefused],
  [/network name|share name/i, () => nothingThere('it has no such share')],
  [
    /(directory|object) not found|does not exist|not a directory/i,
    () => new SatchelError('not_found', 'The repository has no such item.'),
  ],
  [/disk (was|is) full|quota/i, sourceFull],
  [/permission denied|access denied|write.protected/i, () => refused('permission is denied')],
  [/share access flags|is being used|locked/i, () => refused('the file is open elsewhere')],
  [/already exists/i, nameTaken],
  [/connection refused/i, () => unreachable('ECONNREFUSED')],
  [/no such host/i, () => unreachable('ENOTFOUND')],
];

export async function failureOf(reply: Reply): Promise<SatchelError> {
  // It answers in plain text if it finds a file and then cannot open it.
  const { error } = (await json(reply).catch(() => ({}))) as { error?: string };
  if (error === undefined) return new MayPass(refused('the file cannot be opened'));
  // The cause comes after the path, in which a file's name could pass for one.
  const cause = error.slice(Math.max(0, error.lastIndexOf(': ')));
  const found = causes.find(([pattern]) => pattern.test(cause));
  if (found) return found[1]();
  return /: response error: /.test(error)
    ? refused('it does not allow that name or operation')
    : unreachable('the SMB connection failed');
}
