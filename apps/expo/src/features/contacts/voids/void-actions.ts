import { confirm, toast, toastError } from "~/components/ui";
import { api, queryClient } from "~/lib/api";

/** Nearly every figure comes from results. */
export function refetchAfterVoid(): void {
  void queryClient.invalidateQueries();
}

export async function undoVoid(id: string): Promise<void> {
  try {
    await api.voids.undo.mutate({ id });
    toast("The void was undone.");
  } catch (error) {
    toastError(error);
  }
  refetchAfterVoid();
}

/** Asks, and then voids one call, door or signature. */
export async function voidResult(id: string, what: string): Promise<boolean> {
  const agreed = await confirm({
    title: `Void this ${what}?`,
    message:
      "It stops counting everywhere, as if it had never been logged. You can undo this under Team, in Voids.",
    confirmLabel: "Void",
    danger: true,
  });
  if (!agreed) return false;
  try {
    const made = await api.voids.voidResult.mutate({ id });
    toast(`The ${what} was voided.`, {
      action: { label: "Undo", onPress: () => undoVoid(made.id) },
    });
    return true;
  } catch (error) {
    toastError(error);
    return false;
  } finally {
    refetchAfterVoid();
  }
}
