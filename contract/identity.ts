import { z } from 'zod';
import { moment } from './model';

const providerFields = {
  /** An HTTPS address, below which `/.well-known/openid-configuration` answers. */
  issuer: z.string().trim().min(1).max(512),
  clientId: z.string().trim().min(1).max(255),
  /** Members may still use a Satchel password. Administrators always may. */
  allowPasswords: z.boolean(),
  /** For a provider that sends no `email_verified`, and whose users cannot choose their address. */
  trustAddresses: z.boolean(),
};

/** `GET /admin/provider`, and the reply to a `PUT`. `DELETE` goes back to passwords. */
export const providerSettings = z.object({
  /** To be registered with the provider. */
  redirectUri: z.string(),
  provider: z.object(providerFields).nullable(),
});
export type ProviderSettings = z.infer<typeof providerSettings>;

/** `PUT /admin/provider`. It saves nothing, with `provider_unavailable`, unless the issuer answers. */
export const providerChange = z.object({
  ...providerFields,
  /** May be left out to keep the stored one, while issuer and client stay the same. */
  clientSecret: z.string().trim().min(1).max(1024).optional(),
});
export type ProviderChange = z.infer<typeof providerChange>;

/** `GET /admin/device-management`, and the reply to a `PATCH`. */
export const deviceManagement = z.object({
  requireEnrolment: z.boolean(),
  /** Null while there is none. */
  enrolmentTokenCreatedAt: moment.nullable(),
  mdmKeyCreatedAt: moment.nullable(),
});
export type DeviceManagement = z.infer<typeof deviceManagement>;

/** `PATCH /admin/device-management`. Turning it on enrols the device that does so. */
export const deviceManagementChange = deviceManagement.pick({ requireEnrolment: true });

/**
 * The reply to `POST /admin/device-management/enrolment-token` and `.../mdm-key`, which replace
 * the earlier one. It is shown this once. `DELETE` on either address revokes it.
 */
export const issuedSecret = z.object({ secret: z.string() });
export type IssuedSecret = z.infer<typeof issuedSecret>;

/** `PUT /mdm/devices/{serial}`, with the MDM key as the bearer token. */
export const mdmReport = z.object({
  /** Whose device it is. Only that user's sign-in on it is enrolled by this report. */
  email: z.string().trim().min(1).max(320),
  enrolled: z.boolean(),
  compliance: z.enum(['compliant', 'noncompliant']),
  reason: z.string().trim().max(255).nullish(),
});
