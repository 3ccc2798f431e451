import { printAsync } from "expo-print";

/** Opens the device's print dialog for a whole HTML page. */
export async function printPage(html: string): Promise<void> {
  await printAsync({ html }).catch((error: { code?: string }) => {
    // iOS rejects when the dialog is closed, which is not a failure.
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error as Error;
  });
}
