packages:
  - apps/*
  - packages/*
  - tooling/*
  - bench
  - e2e

catalog:
  "@electric-sql/pglite": 0.6.4
  "@fontsource/albert-sans": ^5.3.0
  "@fontsource/ibm-plex-serif": ^5.3.0
  "@playwright/test": 1.66.1
  "@trpc/client": 11.25.2
  "@trpc/server": 11.25.2
  "@trpc/tanstack-react-query": 11.25.2
  "@types/geojson": ^7946.0.16
  "@types/node": ^20.19.43
  "@types/pg": ^8.23.1
  "@types/react": ~19.2.18
  "@types/yauzl": ^3.4.0
  axios: 1.23.0
  better-auth: 1.7.32
  drizzle-orm: 0.45.4
  es-toolkit: ^1.54.0
  eventsource-parser: ^3.1.2
  fast-check: ^4.3.0
  fflate: ^0.8.2
  file-type: ^21.3.4
  jose: ^6.3.3
  maplibre-gl: 6.24.0
  p-limit: 7.3.3
  pg: 8.23.1
  react: 19.2.3
  react-dom: 19.2.3
  tailwindcss: ^4.3.5
  tsx: ^4.23.18
  uqr: ^0.1.3
  vitest: ^4.1.12
  yauzl: ^3.4.0
  zod: 4.7.3

onlyBuiltDependencies:
  - esbuild

ignoredBuiltDependencies:
  - "@sentry/cli"
  - sharp

overrides:
  react: 19.2.3
  react-dom: 19.2.3

packageExtensions:
  # Its types import xmldom without naming it, and would pick up the older copy that Expo uses.
  "@tmcw/togeojson":
    dependencies:
      "@xmldom/xmldom": ^0.9.12
