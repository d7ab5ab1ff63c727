import type { Permission, Policy, ShareTerms } from './model';

const rank: Record<Permission, number> = { view: 1, edit: 2, owner: 3 };

export function atLeast(held: Permission | null, needed: Permission): boolean {
  return held !== null && rank[held] >= rank[needed];
}

export function highest(permissions: Iterable<Permission | null>): Permission | null {
  let best: Permission | null = null;
  for (const permission of permissions) {
    if (permission && !atLeast(best, permission)) best = permission;
  }
  return best;
}

/** What a user holds on a file or folder: a grant on the folder, and shares of the file. */
export interface Holding {
  grant: Permission | null;
  shares?: readonly ShareTerms[];
}

export type Action = keyof ReturnType<typeof allowedActions>;

/** The one rule for every action. The backend enforces it and the app hides by it. */
export function allowedActions({ grant, shares = [] }: Holding, policy: Policy, now: number) {
  const live = shares.filter(({ expiresAt }) => expiresAt === null || Date.parse(expiresAt) > now);
  const view = grant !== null || live.length > 0;
  const download = grant !== null || live.some((share) => share.allowDownload);
  const editFolder = atLeast(grant, 'edit');
  return {
    /** Also comment, favourite and list versions. */
    view,
    offline: download && policy.allowOffline,
    openIn: download && policy.allowOpenIn,
    print: download && policy.allowOpenIn && policy.allowPrint,
    copy: view && policy.allowCopy,
    screenshot: view && policy.allowScreenshot,
    /** Also annotate, add or restore a version, and tags. */
    edit: editFolder || live.some((share) => share.permission === 'edit'),
    /** Also new folder. */
    upload: editFolder,
    rename: editFolder,
    move: editFolder,
    delete: editFolder,
    share: editFolder,
    manageMembers: grant === 'owner',
  };
}

export function mayMove(
  source: Permission | null,
  target: Permission | null,
  changesWhoHasAccess: boolean,
): boolean {
  return atLeast(source, changesWhoHasAccess ? 'owner' : 'edit') && atLeast(target, 'edit');
}
