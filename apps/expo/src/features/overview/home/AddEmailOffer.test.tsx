import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { saveCapture, syncNow } from "~/features/platform/outbox";
import { queryClient, trpc } from "~/lib/api";
import { signInAs } from "~/testing/sign-in-as";
import { standInServer } from "~/testing/stand-in-server";
import { AddEmailOffer } from "./AddEmailOffer";

jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });

const offer = () => screen.queryByText("Add an email");

function openHome(codeDelivery: "mail" | "terminal") {
  queryClient.setQueryData(trpc.auth.options.queryKey(), {
    codeDelivery,
  } as any);
  render(
    <QueryClientProvider client={queryClient}>
      <AddEmailOffer />
    </QueryClientProvider>,
  );
}

async function logCall(id: string) {
  standInServer(() => [200, { accepted: [id], rejected: [] }]);
  await act(async () => {
    await saveCapture("attempt", {
      id,
      voterId: "v",
      assignmentId: "a",
      channel: "phone",
      outcome: "talked",
      capturedAt: "",
    });
    await syncNow();
  });
}

test("an email is offered after the first call, and not again once declined", async () => {
  signInAs("ana");
  openHome("mail");
  expect(offer()).toBeNull();
  await logCall("first");
  expect(offer()).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText("Dismiss"));
  openHome("mail");
  expect(offer()).toBeNull();
});

test("no email is offered where the server sends no mail", async () => {
  signInAs("ben");
  openHome("terminal");
  await logCall("second");
  expect(offer()).toBeNull();
});
