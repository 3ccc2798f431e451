/* The tokens of packages/ui, as Tailwind's theme for the public pages. */
@theme {
  --color-page: #0e1530;
  --color-card: #272d3c;
  --color-raised: #323848;
  --color-muted: #a3a8b8;
  --color-link: #7fa3ff;
  --font-sans: "Albert Sans", system-ui, sans-serif;
  --font-serif: "IBM Plex Serif", Georgia, serif;
}
