import {
  androidAssetLinksSchema,
  appleAssociationSchema,
} from "@field/validators/onboarding/app-links";

import { refuse } from "../../platform/errors";
import { publicProcedure, rest, router } from "../../platform/trpc";

const notSetUp = (): Error =>
  refuse("NOT_FOUND", "This server is not tied to an installed app.");

/** The files that iOS and Android read before they let an invite link open the installed app. */
export const appLinksRouter = router({
  apple: publicProcedure
    .meta(rest("GET", "/.well-known/apple-app-site-association"))
    .output(appleAssociationSchema)
    .query(({ ctx }) => {
      const { APPLE_TEAM_ID, APP_BUNDLE_ID } = ctx.services.settings;
      if (!APPLE_TEAM_ID || !APP_BUNDLE_ID) throw notSetUp();
      return {
        applinks: {
          details: [
            {
              appIDs: [`${APPLE_TEAM_ID}.${APP_BUNDLE_ID}`],
              components: [{ "/": "/app/join" }],
            },
          ],
        },
      };
    }),

  android: publicProcedure
    .meta(rest("GET", "/.well-known/assetlinks.json"))
    .output(androidAssetLinksSchema)
    .query(({ ctx }) => {
      const { ANDROID_CERT_FINGERPRINTS, APP_BUNDLE_ID } =
        ctx.services.settings;
      if (!ANDROID_CERT_FINGERPRINTS.length || !APP_BUNDLE_ID) throw notSetUp();
      return [
        {
          relation: ["delegate_permission/common.handle_all_urls"],
          target: {
            namespace: "android_app",
            package_name: APP_BUNDLE_ID,
            sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
          },
        },
      ];
    }),
});
