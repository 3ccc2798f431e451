/** Design tokens shared by the app and the public pages. LOOK.md explains them. */
export const palette = {
  page: "#0E1530",
  card: "#272D3C",
  raised: "#323848",
  text: "#FFFFFF",
  muted: "#A3A8B8",
  onLight: "#000000",
  link: "#7FA3FF",
  errorText: "#F87171",
  phone: "#4A7CFF",
  doors: "#6366F1",
  petitions: "#0891B2",
  good: "#10B981",
  caution: "#F59E0B",
  error: "#EF4444",
  lineFaint: "rgba(255,255,255,0.06)",
  line: "rgba(255,255,255,0.10)",
  lineStrong: "rgba(255,255,255,0.16)",
} as const;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const corner = { input: 12, card: 16, pill: 999 } as const;
