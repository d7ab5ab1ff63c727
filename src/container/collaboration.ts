import type { CollaborationCalls } from '../api/collaboration-calls';
import type { Change } from './changes';
import { newUuid } from './ids';
import type { Cryptography } from './ports';

export interface Collaboration extends CollaborationCalls {
  /** For a comment, so that sending it again after a lost reply adds no second one. */
  newId(): string;
}

interface Needs {
  calls: CollaborationCalls;
  crypto: Cryptography;
  change: Change;
  sync(): Promise<void>;
}

/** Shares, members, comments and activity. They need the network, and none of it is stored. */
export function createCollaboration({ calls, crypto, change, sync }: Needs): Collaboration {
  return {
    ...calls,
    newId: () => newUuid(crypto),
    share: (fileId, terms) => change(fileId, 'share', calls.share(fileId, terms)),
    setMember: (folderId, ...grant) =>
      change(folderId, 'manageMembers', calls.setMember(folderId, ...grant)),
    markMentionsSeen: () => calls.markMentionsSeen().then(sync),
  };
}
