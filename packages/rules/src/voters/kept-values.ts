import type { KeptField } from "@field/validators/voters/kept-fields";

/** "Mar 1, 2024". */
export function dayText(date: string | number): string {
  return new Date(date).toLocaleDateString("en-US", {
    dateStyle: "medium",
    timeZone: "UTC",
  });
}

/** Whether it is written as YYYY-MM-DD. */
export function isDay(cell: string | number): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(String(cell));
}

/** A kept value as people read it. One that is not of its column's kind stays as it was written. */
export function keptText({
  kind,
  value,
}: {
  kind: KeptField["kind"];
  value: string;
}): string {
  return kind === "date" && isDay(value) ? dayText(value) : value;
}
