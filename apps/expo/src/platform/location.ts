import * as Location from "expo-location";

export type LocationPermission = "granted" | "denied" | "unasked";

/** False where asking could only fail: a browser on plain HTTP. */
export const canAskForLocation: boolean = true;

export async function locationPermission(): Promise<LocationPermission> {
  const { granted, status } = await Location.getForegroundPermissionsAsync();
  if (granted) return "granted";
  return status === Location.PermissionStatus.DENIED ? "denied" : "unasked";
}

/** Shows the system's prompt. It may never settle, so nothing should wait for it. */
export async function askForLocation(): Promise<boolean> {
  return (await Location.requestForegroundPermissionsAsync()).granted;
}
