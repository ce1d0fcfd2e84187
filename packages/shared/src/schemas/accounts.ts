import { z } from 'zod';
import { MAX_EDIT_WINDOW_DAYS, TEXT_LIMITS } from '../limits';
import { isBlank, nameSchema } from '../typed/names';
import { plainText } from '../typed/plain-text';
import {
  emailSchema,
  idSchema,
  instantSchema,
  optionalTextSchema,
  roleSchema,
  textSchema,
  timeZoneSchema,
  TRACKING_POLICIES,
  unitSchema,
} from './values';

/** Names the company that a call is meant for. The server refuses it once the caller works for another. */
export const COMPANY_HEADER = 'earthworks-company';

export const newCompanySchema = z.object({
  name: nameSchema(TEXT_LIMITS.companyName),
  timeZone: timeZoneSchema,
  defaultUnit: unitSchema,
});

export const companySettingsSchema = newCompanySchema.extend({
  trackingPolicy: z.enum(TRACKING_POLICIES),
  editWindowDays: z.int().min(1).max(MAX_EDIT_WINDOW_DAYS),
});
export const companyPatchSchema = companySettingsSchema.partial();

export const companySchema = companySettingsSchema.extend({
  id: idSchema,
  name: textSchema(1, TEXT_LIMITS.companyName),
  // Unchecked on the way out: a phone that lacks a zone must still be able to read the reply.
  timeZone: z.string(),
  createdAt: instantSchema,
});

export const userSchema = z.object({
  id: idSchema,
  companyId: idSchema.nullable(),
  /** Null while an invitation has not been taken up. */
  authId: z.string().nullable(),
  email: z.string(),
  displayName: z.string(),
  role: roleSchema.nullable(),
  active: z.boolean(),
  trackingConsent: z.boolean(),
  /** On the team's routes, for someone who left the company or moved to another. */
  leftAt: instantSchema.optional(),
  /** On the team's routes, for an invitation whose last mail could not be sent. */
  mailFailedAt: instantSchema.optional(),
  /** On the team's routes, to the minute. */
  lastSyncAt: instantSchema.optional(),
});

const displayNameSchema = nameSchema(TEXT_LIMITS.displayName);

export const CODE_MINUTES = 10;
export const codeRequestSchema = z.object({ email: emailSchema });
export const codeSchema = z
  .string()
  .max(64)
  .overwrite((code) => plainText(code).replace(/[\s-]|\.$/g, ''))
  .regex(/^\d{6}$/, { error: 'must be the 6 digits from the message' });
export const verifyRequestSchema = z.object({ email: emailSchema, code: codeSchema });

export const accountSchema = z.object({ user: userSchema, company: companySchema.nullable() });
const receivedInvitationSchema = z.object({ id: idSchema, companyName: z.string(), role: roleSchema });
export const profileSchema = accountSchema.extend({
  invitations: z.array(receivedInvitationSchema).default([]),
  /** Set when this very call took up the caller's only invitation. */
  justJoined: z.boolean().optional(),
});
export const signInSchema = profileSchema.extend({ token: z.string().min(1) });
export const profilePatchSchema = z
  .object({ displayName: displayNameSchema, trackingConsent: z.boolean() })
  .partial();
export const companyReplySchema = z.object({ company: companySchema });

export const invitationSchema = z.object({
  email: emailSchema,
  role: roleSchema,
  displayName: optionalTextSchema(TEXT_LIMITS.displayName).overwrite((name) =>
    name && !isBlank(name) ? name : null,
  ),
});
export const memberPatchSchema = z
  .object({ role: roleSchema, active: z.boolean(), displayName: displayNameSchema })
  .partial();
export const teamSchema = z.object({ users: z.array(userSchema) });
export const userReplySchema = z.object({ user: userSchema });

export const newKeySchema = z.object({ label: nameSchema(TEXT_LIMITS.keyLabel) });
export const integrationKeySchema = z.object({
  id: idSchema,
  label: textSchema(1, TEXT_LIMITS.keyLabel),
  createdAt: instantSchema,
  revokedAt: instantSchema.nullable(),
});
export const keyListSchema = z.object({ keys: z.array(integrationKeySchema) });
export const issuedKeySchema = z.object({ id: idSchema, key: z.string() });

export type Company = z.output<typeof companySchema>;
export type NewCompany = z.output<typeof newCompanySchema>;
export type CompanyPatch = z.output<typeof companyPatchSchema>;
export type User = z.output<typeof userSchema>;
export type Account = z.output<typeof accountSchema>;
export type Profile = z.output<typeof profileSchema>;
export type ReceivedInvitation = z.output<typeof receivedInvitationSchema>;
export type SignIn = z.output<typeof signInSchema>;
export type ProfilePatch = z.output<typeof profilePatchSchema>;
export type Invitation = z.output<typeof invitationSchema>;
export type MemberPatch = z.output<typeof memberPatchSchema>;
export type IntegrationKey = z.output<typeof integrationKeySchema>;
export type IssuedKey = z.output<typeof issuedKeySchema>;
