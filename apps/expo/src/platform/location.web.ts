import { readJson, writeJson } from "~/lib/stored-json";
import type { Fix, LocationPermission } from "./twin-types";

// Safari says "prompt" even after a grant, as does Firefox unless told to remember it.
const WAS_GRANTED = "field.location-granted";

export const canAskForLocation = isSecureContext;

/** Remembers and says whether a request was allowed. Only an allowed one can fail in another way. */
function noteAnswer(error?: GeolocationPositionError): boolean {
  const isGranted = !error || error.code !== error.PERMISSION_DENIED;
  writeJson(WAS_GRANTED, isGranted);
  return isGranted;
}

export async function locationPermission(): Promise<LocationPermission> {
  if (!canAskForLocation) return "denied";
  // Android's in-app browsers have no `permissions`.
  const status = await navigator.permissions?.query({ name: "geolocation" });
  if (status && status.state !== "prompt") return status.state;
  return readJson(WAS_GRANTED) ? "granted" : "unasked";
}

export function askForLocation(): Promise<boolean> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve(noteAnswer()),
      (error) => resolve(noteAnswer(error)),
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
    (error) => {
      noteAnswer(error);
      listener(null);
    },
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(watch);
}
