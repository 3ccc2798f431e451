import type { TextStyle } from "react-native";
import { AlbertSans_400Regular } from "@expo-google-fonts/albert-sans/400Regular";
import { AlbertSans_600SemiBold } from "@expo-google-fonts/albert-sans/600SemiBold";
import { IBMPlexSerif_700Bold } from "@expo-google-fonts/ibm-plex-serif/700Bold";
import { IBMPlexSerif_700Bold_Italic } from "@expo-google-fonts/ibm-plex-serif/700Bold_Italic";
import { InriaSerif_700Bold } from "@expo-google-fonts/inria-serif/700Bold";
import { useFonts } from "expo-font";

const files = {
  AlbertSans_400Regular,
  AlbertSans_600SemiBold,
  IBMPlexSerif_700Bold,
  IBMPlexSerif_700Bold_Italic,
  InriaSerif_700Bold,
};

export const typeface = {
  body: { fontFamily: "AlbertSans_400Regular" },
  strong: { fontFamily: "AlbertSans_600SemiBold" },
  display: { fontFamily: "IBMPlexSerif_700Bold" },
  displayItalic: { fontFamily: "IBMPlexSerif_700Bold_Italic" },
  heading: { fontFamily: "InriaSerif_700Bold" },
};

/** A font size and line height that follow the user's text-size setting. */
export function textSize(fontSize: number, lineHeight: number): TextStyle {
  return { fontSize, lineHeight };
}

/** Loads the typefaces, and says whether screens may be drawn. */
export function useTypefaces(): boolean {
  const [loaded, error] = useFonts(files);
  return loaded || error !== null;
}
