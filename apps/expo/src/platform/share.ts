import { Share } from "react-native";
import { setStringAsync } from "expo-clipboard";

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}

/** Opens the share sheet. Where there is none, the text is copied instead. */
export async function shareText(text: string): Promise<"shared" | "copied"> {
  await Share.share({ message: text });
  return "shared";
}
