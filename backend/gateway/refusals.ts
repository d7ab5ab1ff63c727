import { SatchelError } from '../../contract/errors';

export const tunnelDown = (why: string, cause?: unknown) =>
  new SatchelError('tunnel_down', why, { cause });

export const linkLost = (cause?: unknown) => tunnelDown("The gateway's link was lost.", cause);

export const hostUnreachable = (why: string) => new SatchelError('repository_unreachable', why);
