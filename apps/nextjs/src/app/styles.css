@import "tailwindcss";
@import "@field/tailwind-config/theme";
