@import "tailwindcss";
@import "@field/tailwind-config/theme";

@page {
  margin: 0.5in;
}
