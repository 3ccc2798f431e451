import { existsSync } from "node:fs";
import { z } from "zod";

const webAddress = z
  .url({
    protocol: /^https?$/,
    error: "must be an http:// or https:// address",
  })
  .transform((address) => address.replace(/\/+$/, ""));

const commaList = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((text) => text.split(",").map((part) => part.trim()))
    .pipe(z.array(item))
    .default([]);

const markdownFile = z
  .string()
  .endsWith(".md", "must name a .md file")
  .refine((file) => existsSync(file), "names a file that does not exist")
  .optional();

const countMessage = "must be a whole number, 0 or more";
const timeoutMessage = "must be a number of seconds above 0, at most 55";
const rateMessage = "must be a whole number, 100 or more";
const memoryMessage = "must be a whole number of megabytes, 1 or more";
const portMessage = "must be a port number from 0 to 65535";

/** Every setting of the server. `.env.example` and the doctor command are made from this. */
export const settingsRegistry = z.object({
  HOST: z.string().default("127.0.0.1").describe("The address to listen on."),
  PORT: z.coerce
    .number(portMessage)
    .int(portMessage)
    .min(0, portMessage)
    .max(65535, portMessage)
    .default(3000)
    .describe("The port to listen on."),
  PUBLIC_URL: webAddress
    .optional()
    .describe(
      "The address in invite links. Left out, it is made from HOST and PORT.",
    ),
  DATA_DIR: z
    .string()
    .default("data")
    .describe(
      "The folder for the embedded database, backups and generated secrets.",
    ),
  BACKUPS_KEPT: z.coerce
    .number(countMessage)
    .int(countMessage)
    .min(0, countMessage)
    .default(7)
    .describe(
      "How many nightly backups of the embedded database to keep. 0 turns them off.",
    ),
  INDEX_MEMORY_MB: z.coerce
    .number(memoryMessage)
    .int(memoryMessage)
    .min(1, memoryMessage)
    .default(1000)
    .describe(
      "Memory for the voter and donor indexes, standings, reports and turfs of all campaigns. The index of a million voters takes 100 MB.",
    ),
  POSTGRES_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error: "must look like postgres://user:password@host/database",
    })
    .optional()
    .describe("Use this PostgreSQL server instead of the embedded database."),
  SECRET_KEY: z
    .string()
    .min(32, "must have at least 32 characters")
    .optional()
    .describe(
      "Signs and encrypts. Left out, it is generated and kept in DATA_DIR. Every process on one database needs the same key.",
    ),
  ORGANIZER_EMAILS: commaList(
    z.email("must be email addresses, separated by commas").toLowerCase(),
  ).describe(
    "Who besides the first account may create campaigns. Anyone may while HOST and PUBLIC_URL are both loopback.",
  ),
  TRUSTED_PROXIES: commaList(
    z.union(
      [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
      "must be IP addresses or ranges, separated by commas",
    ),
  ).describe("Reverse proxies whose X-Forwarded-For header is believed."),
  REQUESTS_PER_MINUTE: z.coerce
    .number(rateMessage)
    .int(rateMessage)
    .min(100, rateMessage)
    .default(120_000)
    .describe("How many requests one signed-in account may make in a minute."),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error: "must look like smtp://user:password@host:587",
    })
    .optional()
    .describe(
      "The mail server for sign-in codes. Without it, codes are printed in the server's terminal.",
    ),
  MAIL_FROM: z.string().optional().describe("The sender of sign-in mail."),
  PRIVACY_FILE: markdownFile.describe(
    "Your own privacy policy, in Markdown, in place of deploy/privacy.md.",
  ),
  TERMS_FILE: markdownFile.describe(
    "Your own terms of use, in Markdown, in place of deploy/terms.md.",
  ),
  WEATHER_URL: webAddress
    .default("https://api.weather.gov")
    .describe(
      "The National Weather Service's API, which each device asks for the weather in 3D mode.",
    ),
  CENSUS_URL: webAddress
    .default("https://www2.census.gov/geo/tiger")
    .describe(
      "Where a county's streets are fetched from, when an admin asks for them.",
    ),
  CENSUS_YEAR: z
    .string()
    .regex(/^20\d\d$/, "must be a year, such as 2025")
    .default("2025")
    .describe("Which year's Census streets to fetch."),
  GOOGLE_CLIENT_ID: z
    .string()
    .optional()
    .describe("The web client's id, for sign-in with Google."),
  GOOGLE_CLIENT_SECRET: z.string().optional().describe("That client's secret."),
  GOOGLE_ISSUER: webAddress
    .default("https://accounts.google.com")
    .describe("Where Google's sign-in service is."),
  APP_BUNDLE_ID: z
    .string()
    .optional()
    .describe(
      "The installed app's id on iOS and Android, for sign-in with Apple on iOS and for app links.",
    ),
  APPLE_TEAM_ID: z
    .string()
    .optional()
    .describe(
      "The Apple developer team, for sign-in with Apple and for links that open the iOS app.",
    ),
  APPLE_KEY_ID: z
    .string()
    .optional()
    .describe("The id of the team's Sign in with Apple key."),
  APPLE_PRIVATE_KEY: z
    .string()
    .includes("BEGIN PRIVATE KEY", "must be the text of Apple's .p8 file")
    .transform((pem) => pem.replaceAll("\\n", "\n"))
    .optional()
    .describe("That key: the text of its .p8 file."),
  APPLE_SERVICES_ID: z
    .string()
    .optional()
    .describe(
      "The Services ID, for sign-in with Apple on Android and the web.",
    ),
  APPLE_ISSUER: webAddress
    .default("https://appleid.apple.com")
    .describe("Where Apple's sign-in service is."),
  ANDROID_CERT_FINGERPRINTS: commaList(
    z
      .string()
      .regex(
        /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
        "must be SHA-256 fingerprints such as AB:CD:…, separated by commas",
      ),
  ).describe("The Android app's signing certificates, for links that open it."),
  SENTRY_DSN: webAddress
    .optional()
    .describe(
      "Where the app sends crash reports, with the user's id and nothing else about them.",
    ),
  GOOGLE_TILES_KEY: z
    .string()
    .optional()
    .describe(
      "A Map Tiles API key, restricted to PUBLIC_URL, for Google's map in browsers. Without it, maps show the campaign's Census streets.",
    ),
  GOOGLE_LOGO_FILE: z
    .string()
    .endsWith(".png", "must name a .png file")
    .optional()
    .describe(
      "The outlined Google Maps logo, from the attribution assets in Google's Map Tiles policies. Without it, the tiles are credited in text.",
    ),
  GOOGLE_TILES_URL: webAddress
    .default("https://tile.googleapis.com")
    .describe("The address of Google's Map Tiles API."),
  ASSISTANT_URL: webAddress
    .optional()
    .describe(
      "An OpenAI-compatible endpoint for the assistant, such as http://127.0.0.1:8080/v1. Without it, the assistant gives its built-in reports and templates.",
    ),
  ASSISTANT_MODEL: z
    .string()
    .default("default")
    .describe("The name of a model at that endpoint that can call tools."),
  ASSISTANT_KEY: z
    .string()
    .optional()
    .describe("That endpoint's key, if it asks for one."),
  ASSISTANT_TIMEOUT_SECONDS: z.coerce
    .number(timeoutMessage)
    .positive(timeoutMessage)
    .max(55, timeoutMessage)
    .default(30)
    .describe("How long the model may take over one question."),
  ACTBLUE_URL: webAddress
    .default("https://secure.actblue.com/api/v1")
    .describe("The address of ActBlue's CSV API."),
  PLAID_CLIENT_ID: z
    .string()
    .optional()
    .describe(
      "The Plaid team's client id. Without it, banks cannot be linked.",
    ),
  PLAID_SECRET: z
    .string()
    .optional()
    .describe("That team's secret for the environment at PLAID_URL."),
  PLAID_URL: webAddress
    .default("https://production.plaid.com")
    .describe(
      "The address of Plaid's API. Its sandbox is https://sandbox.plaid.com.",
    ),
  DONOR_SYNC_PAUSE_MS: z.coerce
    .number(countMessage)
    .int(countMessage)
    .min(0, countMessage)
    .default(10_000)
    .describe(
      "The pause between requests to ActBlue, and before the first retry at Plaid. Lower it only against a stand-in.",
    ),
  LOG_LEVEL: z
    .enum(
      ["debug", "info", "warn", "error", "silent"],
      "must be debug, info, warn, error or silent",
    )
    .default("info")
    .describe(
      "How much the server logs. `debug` adds a line for each request.",
    ),
});
