import type { NewVoter } from "@field/db";

/** The nth plainly invented voter: their own house in Central time, and their own 555-01xx number up to n = 79,999. */
export function inventVoter(
  n: number,
  given: Partial<NewVoter> = {},
): NewVoter {
  const address = given.address ?? `${n + 1} Example St`;
  return {
    firstName: `Test${n}`,
    lastName: "Voter",
    address,
    buildingKey: address.toUpperCase(),
    lat: 30.6 + Math.floor(n / 100) * 0.0002,
    lng: -87.05 + (n % 100) * 0.0002,
    placement: "file",
    timeZone: "America/Chicago",
    phone: `+1${200 + ((650 + Math.floor(n / 100)) % 800)}55501${String(n % 100).padStart(2, "0")}`,
    ...given,
  };
}
