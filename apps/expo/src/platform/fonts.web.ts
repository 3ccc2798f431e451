import type { TextStyle } from "react-native";
import icons from "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf";
import sans from "@fontsource/albert-sans/files/albert-sans-latin-400-normal.woff2";
import sansStrong from "@fontsource/albert-sans/files/albert-sans-latin-600-normal.woff2";
import displayItalic from "@fontsource/ibm-plex-serif/files/ibm-plex-serif-latin-700-italic.woff2";
import display from "@fontsource/ibm-plex-serif/files/ibm-plex-serif-latin-700-normal.woff2";
import heading from "@fontsource/inria-serif/files/inria-serif-latin-700-normal.woff2";

const SANS = "Albert Sans, system-ui, sans-serif";
const DISPLAY = "IBM Plex Serif, Georgia, serif";

export const typeface = {
  body: { fontFamily: SANS },
  strong: { fontFamily: SANS, fontWeight: "600" },
  display: { fontFamily: DISPLAY, fontWeight: "700" },
  displayItalic: {
    fontFamily: DISPLAY,
    fontWeight: "700",
    fontStyle: "italic",
  },
  heading: { fontFamily: "Inria Serif, Georgia, serif", fontWeight: "700" },
} satisfies Record<string, TextStyle>;

/** In rem, because browsers do not scale pixel sizes with the text-size setting. */
export function textSize(fontSize: number, lineHeight: number): TextStyle {
  const sizes = {
    fontSize: `${fontSize / 16}rem`,
    lineHeight: `${lineHeight / 16}rem`,
  };
  return sizes as unknown as TextStyle;
}

const FACES: [family: string, url: string, FontFaceDescriptors][] = [
  ["Albert Sans", sans, { weight: "400" }],
  ["Albert Sans", sansStrong, { weight: "600" }],
  ["IBM Plex Serif", display, { weight: "700" }],
  ["IBM Plex Serif", displayItalic, { weight: "700", style: "italic" }],
  ["Inria Serif", heading, { weight: "700" }],
  ["Feather", icons, { display: "block" }],
];

// Fetched while the app starts and the link is idle, so that they do not hold up its first requests.
for (const [family, url, traits] of FACES) {
  const face = new FontFace(family, `url("${url}")`, {
    display: "swap",
    ...traits,
  });
  document.fonts.add(face);
  face.load().catch(() => undefined);
}

/** Never waits: system type stands in until a face has come. */
export function useTypefaces(): boolean {
  return true;
}
