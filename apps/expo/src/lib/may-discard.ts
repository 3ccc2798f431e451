import { confirm } from "~/components/ui";

/** Asks before changes are thrown away. */
export async function mayDiscard(isChanged: boolean): Promise<boolean> {
  return (
    !isChanged ||
    confirm({
      title: "Discard your changes?",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      danger: true,
    })
  );
}
