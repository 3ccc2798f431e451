import type { Fix, LocationPermission } from "./twin-types";

export const canAskForLocation = isSecureContext;

export async function locationPermission(): Promise<LocationPermission> {
  if (!canAskForLocation) return "denied";
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return state === "prompt" ? "unasked" : state;
}

export function askForLocation(): Promise<boolean> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve(true),
      (error) => resolve(error.code !== error.PERMISSION_DENIED),
      { maximumAge: Infinity, timeout: 5000 },
    ),
  );
}

export function watchLocation(listener: (fix: Fix | null) => void): () => void {
  const watch = navigator.geolocation.watchPosition(
    ({ coords: { longitude, latitude, heading } }) =>
      // Standing still gives NaN.
      listener({
        at: [longitude, latitude],
        heading: heading && heading > 0 ? heading : undefined,
      }),
    () => listener(null),
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(watch);
}
