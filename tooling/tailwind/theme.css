/* Tailwind's theme for the public pages. */
@config "./colors.js";

@theme {
  --font-sans: "Albert Sans", system-ui, sans-serif;
  --font-serif: "IBM Plex Serif", Georgia, serif;
}
