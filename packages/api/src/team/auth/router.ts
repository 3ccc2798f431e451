import { z } from "zod";

import { signOutDevice } from "@field/auth";
import type { SignInProvider } from "@field/validators/team/account-options";
import {
  browserCallbackSchema,
  browserFinishSchema,
  browserStartSchema,
  emailCodeSchema,
  idTokenSchema,
  mergeAccountsSchema,
  signedInSchema,
  signInLinkSchema,
  signInOptionsSchema,
  verifyCodeSchema,
} from "@field/validators/team/accounts";

import { endWindows, rooms } from "../../platform/live";
import {
  publicProcedure,
  rest,
  router,
  userProcedure,
} from "../../platform/trpc";
import {
  CALLBACK_PATH,
  finishBrowserSignIn,
  receiveCallback,
  startBrowserSignIn,
} from "./browser-sign-in";
import { mergeAccounts } from "./complete-sign-in";
import { sendEmailCode, signInWithEmailCode } from "./email-sign-in";
import { providersOf } from "./providers";
import { signInWithLink } from "./sign-in-links";
import { issueNonce, signInWithIdToken } from "./token-sign-in";

const idTokenProcedure = (provider: SignInProvider) =>
  publicProcedure
    .meta(rest("POST", `/auth/${provider}`))
    .input(idTokenSchema)
    .output(signedInSchema)
    .mutation(({ ctx, input }) => signInWithIdToken(ctx, provider, input));

const callbackProcedure = (method: "GET" | "POST") =>
  publicProcedure
    .meta(rest(method, CALLBACK_PATH))
    .input(browserCallbackSchema)
    .output(z.void())
    .mutation(async ({ ctx, input }) =>
      ctx.replyRaw(await receiveCallback(ctx.services, input)),
    );

export const authRouter = router({
  options: publicProcedure
    .meta(rest("GET", "/auth/options"))
    .output(signInOptionsSchema)
    .query(({ ctx: { services } }) => {
      const { apple, google } = providersOf(services);
      return {
        codeDelivery: services.settings.SMTP_URL
          ? ("mail" as const)
          : ("terminal" as const),
        providers: {
          apple: Boolean(apple?.browserClientId),
          appleNative: Boolean(apple?.nativeClientId),
          google: Boolean(google),
        },
        sentryDsn: services.settings.SENTRY_DSN ?? null,
      };
    }),

  emailCode: publicProcedure
    .meta(rest("POST", "/auth/email-code"))
    .input(emailCodeSchema)
    .output(z.object({ asker: z.string() }))
    .mutation(({ ctx, input }) => sendEmailCode(ctx, input.email)),

  verify: publicProcedure
    .meta(rest("POST", "/auth/verify"))
    .input(verifyCodeSchema)
    .output(signedInSchema)
    .mutation(({ ctx, input }) =>
      signInWithEmailCode(ctx, input.email, input.code, input.asker),
    ),

  nonce: publicProcedure
    .meta(rest("POST", "/auth/nonce"))
    .output(z.object({ nonce: z.string() }))
    .mutation(async ({ ctx }) => ({ nonce: await issueNonce(ctx) })),

  apple: idTokenProcedure("apple"),
  google: idTokenProcedure("google"),

  browserStart: publicProcedure
    .meta(rest("POST", "/auth/browser/start"))
    .input(browserStartSchema)
    .output(z.object({ url: z.string(), secret: z.string() }))
    .mutation(({ ctx, input }) => startBrowserSignIn(ctx, input)),

  // Google redirects; Apple posts a form.
  browserCallback: callbackProcedure("GET"),
  browserFormCallback: callbackProcedure("POST"),

  browserFinish: publicProcedure
    .meta(rest("POST", "/auth/browser/finish"))
    .input(browserFinishSchema)
    .output(signedInSchema)
    .mutation(({ ctx, input }) =>
      finishBrowserSignIn(ctx, input.handoff, input.secret),
    ),

  link: publicProcedure
    .meta(rest("POST", "/auth/link"))
    .input(signInLinkSchema)
    .output(signedInSchema.pick({ token: true }))
    .mutation(({ ctx, input }) => signInWithLink(ctx, input.key)),

  merge: userProcedure
    .meta(rest("POST", "/auth/merge"))
    .input(mergeAccountsSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      mergeAccounts(ctx.services, ctx.user, input.token),
    ),

  signOut: userProcedure
    .meta(rest("POST", "/auth/sign-out"))
    .output(z.void())
    .mutation(async ({ ctx: { services, user } }) => {
      await signOutDevice(services.database, user, user.sessionId);
      endWindows(services.database, rooms.user(user.id));
    }),
});
