import type { Bounds } from "@field/rules/platform/bounds";
import { boundsOverlap, centreOf } from "@field/rules/platform/bounds";

/** Each polygon and marker is a native view, so a phone draws only those in view, nearest the middle first. */
export function nearestInView<Item>(
  items: readonly Item[],
  boundsOfItem: (item: Item) => Bounds,
  view: Bounds,
  limit: number,
): { shown: Item[]; hidden: number } {
  const visible = items.filter((item) =>
    boundsOverlap(boundsOfItem(item), view),
  );
  if (visible.length <= limit) return { shown: visible, hidden: 0 };

  const [lng, lat] = centreOf(view);
  const shown = visible
    .map((item) => {
      const centre = centreOf(boundsOfItem(item));
      return { item, gap: Math.hypot(centre[0] - lng, centre[1] - lat) };
    })
    .sort((a, b) => a.gap - b.gap)
    .slice(0, limit)
    .map(({ item }) => item);
  return { shown, hidden: visible.length - limit };
}
