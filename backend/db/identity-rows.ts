import type { Generated } from 'kysely';
import type { ListedDevice } from '../../contract/devices';

type Flag = 0 | 1;

/** What decides whether a device is enrolled, and what the MDM says of it. */
export interface EnrolmentColumns {
  /** Of the token that enrolled it, for as long as it goes on reporting that token. */
  enrolmentTokenHash: string | null;
  enrolledByAdmin: Flag;
  /** The serial number under which the MDM's reports reach it. */
  mdmSerial: string | null;
  /** These two follow from the rest and from `mdmReports`. */
  mdmReason: string | null;
  enrolment: ListedDevice['enrolment'];
}

export interface ProviderRow {
  orgId: string;
  issuer: string;
  clientId: string;
  sealedSecret: string;
  allowPasswords: Flag;
  trustAddresses: Flag;
}

/** A sign-in that is away at the provider. Any node can finish it. */
export interface HandOffRow {
  stateHash: string;
  orgId: string;
  nonce: string;
  verifier: string;
  callbackUri: string;
  /** The app's request to the sign-in page, as JSON. */
  query: string;
  startedAt: number;
}

export interface IdentityTables {
  providers: ProviderRow;
  providerAccounts: { userId: string; orgId: string; issuer: string; subject: string };
  handOffs: HandOffRow;
  deviceManagement: {
    orgId: string;
    requireEnrolment: Generated<Flag>;
    enrolmentTokenHash: string | null;
    enrolmentTokenCreatedAt: number | null;
    mdmKeyHash: string | null;
    mdmKeyCreatedAt: number | null;
  };
  /** Kept by serial number, so a report also meets a device that signs in later. */
  mdmReports: {
    orgId: string;
    serial: string;
    email: string;
    enrolled: Flag;
    /** Set while the MDM finds the device non-compliant. */
    reason: string | null;
  };
}
