import type { LngLat } from "../platform/bounds";

export interface Resident {
  /** The normalized address without its unit. */
  buildingKey: string;
  /** The normalized unit; empty where there is none. */
  unitKey: string;
  lng: number;
  lat: number;
}

export interface Building<Person extends Resident> {
  at: LngLat;
  /** The people behind each door. */
  households: Person[][];
}

/** Equal for one household, and never equal to a building's key. */
export function doorKeyOf({ buildingKey, unitKey }: Resident): string {
  return `${buildingKey}\n${unitKey}`;
}

/** Groups people by building and then by unit, in order of first appearance. A building stands where its first resident does. */
export function groupHouseholds<Person extends Resident>(
  people: Iterable<Person>,
): Building<Person>[] {
  const buildings = new Map<string, Building<Person>>();
  const households = new Map<string, Person[]>();
  for (const person of people) {
    const { buildingKey, lng, lat } = person;
    const doorKey = doorKeyOf(person);
    const known = households.get(doorKey);
    if (known) {
      known.push(person);
      continue;
    }
    const household = [person];
    households.set(doorKey, household);
    const building = buildings.get(buildingKey);
    if (building) building.households.push(household);
    else
      buildings.set(buildingKey, { at: [lng, lat], households: [household] });
  }
  return [...buildings.values()];
}
