/** Imports point one way: apps → api → db, auth, geo → rules, validators. */
const mayImport = {
  "packages/validators": [],
  "packages/ui": [],
  "packages/env": [],
  "packages/rules": ["validators"],
  "packages/geo": ["rules", "validators"],
  "packages/db": ["rules", "validators"],
  "packages/auth": ["db", "validators"],
  "packages/api": ["auth", "db", "env", "geo", "rules", "validators"],
  "apps/nextjs": ["api", "db", "env", "rules", "ui", "validators"],
  "apps/expo": ["rules", "ui", "validators"],
};

export const importDirection = Object.entries(mayImport).map(
  ([folder, allowed]) => ({
    files: [`${folder}/**/*.{ts,tsx}`],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: `^@field/(?!(${allowed.join("|")})(/|$))`,
              // The app takes types, and nothing else, from the API.
              allowTypeImports: folder === "apps/expo",
              message: `${folder} may import only: ${allowed.join(", ") || "no workspace package"}.`,
            },
          ],
        },
      ],
    },
  }),
);
