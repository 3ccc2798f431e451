import { confirm } from "~/components/ui";
import { signInAs } from "~/testing/sign-in-as";
import { changeFilters, useBuilder } from "./builder-store";
import { reopenList } from "./reopen-list";

jest.mock("~/components/ui", () => ({ confirm: jest.fn() }));

const chips = () => useBuilder.getState().chips;
const open = (party: string) =>
  reopenList({ id: party, filters: { parties: [party] } });

test("opening a list asks before it replaces unsaved filters, and only then", async () => {
  signInAs("ana");
  await open("Green");
  await open("Other");
  expect(confirm).not.toHaveBeenCalled();

  changeFilters({ quality: true });
  jest.mocked(confirm).mockResolvedValueOnce(false);
  await open("Green");
  expect(chips()).toEqual({ parties: ["Other"], quality: true });

  jest.mocked(confirm).mockResolvedValueOnce(true);
  await open("Green");
  expect(chips()).toEqual({ parties: ["Green"] });
});
