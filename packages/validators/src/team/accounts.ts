import { z } from "zod";

import { MAP_APPEARANCES, OFFICE_LEVELS, ROLES } from "../platform/enums";
import { languageTagSchema } from "../platform/language-tag";
import {
  NAME_MAX_LENGTH,
  ROSTER_GROUPS,
  SIGN_IN_PROVIDERS,
  US_STATES,
} from "./account-options";

// Control characters, and the marks that reverse the direction of the text after them.
const SPACING = /[\s\p{Cc}\u202A-\u202E\u2066-\u2069]+/gu;

export const oneLine = (missing: string) =>
  z
    .string(missing)
    .overwrite((text) => text.replace(SPACING, " ").trim())
    .regex(/[^\p{Cf}\s]/u, missing)
    .max(
      NAME_MAX_LENGTH,
      /* i18n */ `Use at most ${NAME_MAX_LENGTH} characters.`,
    );

export const displayNameSchema = oneLine(/* i18n */ "Enter your name.");

const secret = z.string().min(1).max(200);

export const emailCodeSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(254)
    .pipe(z.email(/* i18n */ "Enter a valid email address.")),
});

export const verifyCodeSchema = emailCodeSchema.extend({
  code: z
    .string()
    .max(40)
    .overwrite((code) => code.replace(/[\s-]/g, "")),
  /** As given when the code was asked for. A phone that has changed networks since needs it. */
  asker: secret.optional(),
});

export const idTokenSchema = z.object({
  idToken: z.string().min(1).max(10_000),
  nonce: secret,
  /** Apple gives the name to the device, once, outside the token. */
  name: displayNameSchema.optional().catch(undefined),
  /** Apple's, kept as a refresh token so that deleting the account can revoke it. */
  authorizationCode: z.string().max(2_000).optional(),
});

export const browserStartSchema = z.object({
  provider: z.enum(SIGN_IN_PROVIDERS),
  returnTo: z.enum(["web", "app"]),
});

export const browserCallbackSchema = z.object({
  state: secret.optional(),
  code: z.string().max(2_000).optional(),
  error: z.string().max(200).optional(),
  /** Apple's JSON with the name. */
  user: z.string().max(2_000).optional(),
});

export const browserFinishSchema = z.object({ handoff: secret, secret });

export const signInLinkSchema = z.object({ key: z.string().max(2_000) });

export const mergeAccountsSchema = z.object({ token: secret });

export const profileSchema = z.object({
  displayName: displayNameSchema.optional(),
  mapAppearance: z.enum(MAP_APPEARANCES).optional(),
  /** Those that the member speaks. */
  languages: z.array(languageTagSchema).max(30).optional(),
});

/** Left out keeps a detail, and empty erases it. */
export const contactChangeSchema = z.object({
  mobile: z.string().trim().max(40).optional(),
  email: z
    .string()
    .trim()
    .toLowerCase()
    .refine(
      (email) => !email || emailCodeSchema.safeParse({ email }).success,
      /* i18n */ "Enter a valid email address.",
    )
    .optional(),
});
export type ContactChange = z.output<typeof contactChangeSchema>;

export const contactDetailsSchema = z.object({
  mobile: z.string().nullable(),
  email: z.string().nullable(),
  asked: z.boolean(),
});
export type ContactDetails = z.infer<typeof contactDetailsSchema>;

export const deleteAccountSchema = z
  .object({ eraseCampaigns: z.boolean().optional() })
  .optional();

export const createCampaignSchema = z.object({
  name: oneLine(/* i18n */ "Enter the campaign's name."),
  level: z.enum(OFFICE_LEVELS, "Choose federal, state or local."),
  state: z
    .string()
    .trim()
    .toUpperCase()
    .refine(
      (code) => code in US_STATES,
      "Use a state's two-letter code, such as FL.",
    ),
  displayName: displayNameSchema.optional(),
});

export const memberIdSchema = z.object({ id: z.uuid() });

/** `id` is the member who stays. */
export const memberPairSchema = memberIdSchema.extend({ twinId: z.uuid() });
export type MemberPair = z.infer<typeof memberPairSchema>;

export const twinsSchema = memberPairSchema.extend({
  shared: z.enum(["mobile", "email", "name"]),
});
export type Twins = z.infer<typeof twinsSchema>;

export const rosterExportSchema = z.object({
  group: z.enum(ROSTER_GROUPS).default("everyone"),
});

export const changeRoleSchema = memberIdSchema.extend({ role: z.enum(ROLES) });

export const myMembershipSchema = z.object({
  campaignId: z.string(),
  memberId: z.string(),
  /** Members that were merged into this one, if any. Their captures are now this member's to upload. */
  formerMemberIds: z.array(z.string()).nullable(),
  role: z.enum(ROLES),
  displayName: z.string(),
  campaignName: z.string(),
  campaignState: z.string(),
  isSample: z.boolean(),
  /** A path on this server. */
  photoUrl: z.string().nullable(),
  mapAppearance: z.enum(MAP_APPEARANCES),
  /** Null until they have said, when the app's language stands in. */
  languages: z.array(z.string()).nullable(),
});
export type MyMembership = z.infer<typeof myMembershipSchema>;

export const meSchema = z.object({
  userId: z.string(),
  email: z.string().nullable(),
  codeOnly: z.boolean(),
  mayCreateCampaigns: z.boolean(),
  memberships: z.array(myMembershipSchema),
  /** Memberships that an admin lately ended. Captures made before then are still taken. */
  removals: z.array(
    myMembershipSchema.pick({
      campaignId: true,
      campaignName: true,
      memberId: true,
      formerMemberIds: true,
    }),
  ),
});
export type Me = z.infer<typeof meSchema>;

export const rosterMemberSchema = z.object({
  id: z.string(),
  campaignId: z.string(),
  /** Null for the invented members of the sample. */
  userId: z.string().nullable(),
  displayName: z.string(),
  role: z.enum(ROLES),
  photoUrl: z.string().nullable(),
  mapAppearance: z.enum(MAP_APPEARANCES),
  email: z.string().nullable(),
  codeOnly: z.boolean(),
  /** The last invite that they used. */
  invite: z.object({ id: z.string(), code: z.string() }).nullable(),
  inviteCode: z.string().nullable(),
  joinedAt: z.string(),
  lastActiveAt: z.string(),
  calls: z.number(),
  doors: z.number(),
  mobile: z.string().nullable(),
  contactEmail: z.string().nullable(),
  languages: z.array(z.string()),
  shiftsKept: z.number(),
  shiftsMissed: z.number(),
  shiftsAhead: z.number(),
  /** They worked on one occasion, and have not been back. */
  cameOnce: z.boolean(),
  joinsEveryPhoneBank: z.boolean(),
  /** The names of their open assignments. */
  work: z.array(z.string()),
});
export type RosterMember = z.infer<typeof rosterMemberSchema>;

export const signedInSchema = z.object({
  token: z.string(),
  /** Whether the code-only session that came with the request gave its memberships to this account, and ended. */
  merged: z.boolean(),
});
export type SignedIn = z.infer<typeof signedInSchema>;

export const signInOptionsSchema = z.object({
  codeDelivery: z.enum(["mail", "terminal"]),
  providers: z.object({
    apple: z.boolean(),
    appleNative: z.boolean(),
    google: z.boolean(),
  }),
  sentryDsn: z.string().nullable(),
});

export const campaignSchema = z.object({
  id: z.string(),
  name: z.string(),
  level: z.enum(OFFICE_LEVELS),
  state: z.string(),
  isSample: z.boolean(),
  createdAt: z.string(),
});
