import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

const testFiles = ["**/*.{test,spec}.{ts,tsx}", "**/__mocks__/**"];
const untypedFiles = [...testFiles, "**/*.{js,mjs,cjs}", "**/*.config.ts"];
const missingOnPhones = [
  { property: "toSorted" },
  { property: "formatRange" },
  ...[
    "DisplayNames",
    "ListFormat",
    "Locale",
    "RelativeTimeFormat",
    "Segmenter",
    "supportedValuesOf",
  ].map((property) => ({ object: "Intl", property })),
];

export default defineConfig(
  globalIgnores([
    "**/{dist,.next,.expo,.cache,public,test-results}/",
    "**/*-env.d.ts",
  ]),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  tseslint.configs.stylisticTypeChecked,
  {
    linterOptions: { reportUnusedDisableDirectives: true },
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-import-type-side-effects": "error",
      "@typescript-eslint/no-misused-promises": [
        "error",
        { checksVoidReturn: { attributes: false } },
      ],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["apps/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
    },
  },
  {
    files: ["apps/expo/src/**", "packages/rules/src/**"].map(
      (folder) => `${folder}/*.{ts,tsx}`,
    ),
    ignores: testFiles,
    rules: {
      "no-restricted-properties": [
        "error",
        ...missingOnPhones.map((missing) => ({
          ...missing,
          message: "Hermes, which runs the phone app, lacks it.",
        })),
      ],
    },
  },
  {
    files: ["apps/expo/src/**", "packages/{rules,ui,validators}/src/**"],
    ignores: testFiles,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          name: "es-toolkit",
          message:
            'The app would download all of it. Import one function, as from "es-toolkit/math/sumBy".',
        },
      ],
    },
  },
  {
    files: untypedFiles,
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  { files: testFiles, rules: { "@typescript-eslint/no-explicit-any": "off" } },
);
