import { fileURLToPath } from "node:url";

/** @type {import("prettier").Config} */
export default {
  plugins: [
    fileURLToPath(import.meta.resolve("@ianvs/prettier-plugin-sort-imports")),
  ],
  importOrder: [
    "<BUILTIN_MODULES>",
    "^react(-native)?$",
    "<THIRD_PARTY_MODULES>",
    "",
    "^@field/",
    "",
    "^~/",
    "^[.]",
  ],
};
