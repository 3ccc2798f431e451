import { confirm } from "~/components/ui";

/** Asks before changes are thrown away. */
export async function mayDiscard(
  isChanged: boolean,
  message?: string,
): Promise<boolean> {
  return (
    !isChanged ||
    confirm({
      title: "Discard your changes?",
      message,
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      danger: true,
    })
  );
}
