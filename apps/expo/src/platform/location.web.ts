import type { LocationPermission } from "./location";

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
