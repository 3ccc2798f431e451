import { setStringAsync } from "expo-clipboard";

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}

export async function shareText(text: string): Promise<"shared" | "copied"> {
  if (!navigator.share) {
    await copyText(text);
    return "copied";
  }
  // Closing the sheet rejects, and is not a failure.
  await navigator.share({ text }).catch(() => undefined);
  return "shared";
}
