import { printAsync } from "expo-print";

import { printPage } from "./print";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));

test("closing the print dialog is no failure, and any other is", async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" })
    .mockRejectedValueOnce(new Error("No printer"));
  await printPage("<p>Oak St</p>");
  expect(printAsync).toHaveBeenCalledWith({ html: "<p>Oak St</p>" });
  await expect(printPage("")).rejects.toThrow("No printer");
});
