import { fileURLToPath } from "node:url";

// The bundle in dist/server lies as deep as this file, so these hold for both.
export const NEXT_FOLDER = fileURLToPath(new URL("../..", import.meta.url));
export const WEB_APP_FOLDER = fileURLToPath(
  new URL("../../../expo/dist", import.meta.url),
);
export const DEPLOY_FOLDER = fileURLToPath(
  new URL("../../../../deploy", import.meta.url),
);
