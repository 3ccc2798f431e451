import * as Location from "expo-location";

import type { Fix, LocationPermission } from "./twin-types";

/** False where asking could only fail: a browser on plain HTTP. */
export const canAskForLocation = true;

export async function locationPermission(): Promise<LocationPermission> {
  const { granted, status } = await Location.getForegroundPermissionsAsync();
  if (granted) return "granted";
  return status === Location.PermissionStatus.DENIED ? "denied" : "unasked";
}

/** Shows the system's prompt. It may never settle, so nothing should wait for it. */
export async function askForLocation(): Promise<boolean> {
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

/** Reports each new position, or null while the device cannot find one. Gives the stop. */
export function watchLocation(listener: (fix: Fix | null) => void): () => void {
  const watching = Location.watchPositionAsync(
    { accuracy: Location.Accuracy.High, distanceInterval: 3 },
    ({ coords: { longitude, latitude, heading } }) =>
      // iOS gives -1 for no heading, and Android 0.
      listener({
        at: [longitude, latitude],
        heading: heading && heading > 0 ? heading : undefined,
      }),
    () => listener(null),
  ).catch(() => listener(null));
  return () => void watching.then((watch) => watch?.remove());
}
