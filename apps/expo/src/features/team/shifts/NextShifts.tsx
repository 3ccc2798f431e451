// The member's own shifts and the next few others, each with one tap to sign up.
import type { ReactElement } from "react";
import { useEffect, useState } from "react";
import { useMutation, useQuery } from "@tanstack/react-query";

import { t } from "@field/rules/platform/translate";
import type { OfferedShift } from "@field/validators/team/shifts";

import { DownloadButton } from "~/components/DownloadButton";
import { Badge, Button, Card, Row, Section, toastError } from "~/components/ui";
import { api, queryClient, trpc } from "~/lib/api";
import { formatDate } from "~/lib/format";
import { useMember } from "~/lib/session";
import { following } from "~/lib/use-live";
import { enableNotifications, setReminders } from "~/platform/notifications";
import { shiftReminders } from "./shift-reminders";
import { ShiftFacts } from "./ShiftFacts";

const FEW = 2;

function ShiftCard({ shift }: { shift: OfferedShift }): ReactElement {
  const { id, name, start, signedUp } = shift;
  const change = useMutation({
    mutationFn: () =>
      api.shifts[signedUp ? "withdraw" : "signUp"].mutate({ id }),
    onError: toastError,
    onSettled: () => queryClient.invalidateQueries(trpc.shifts.pathFilter()),
  });
  const toggle = (
    <Button
      label={signedUp ? t("I can't come") : t("Sign up")}
      variant={signedUp ? "link" : "secondary"}
      compact
      busy={change.isPending}
      onPress={() => change.mutate()}
    />
  );
  return (
    <Card aria-label={`${name}, ${formatDate(start)}`}>
      <Row spread wrap>
        <ShiftFacts shift={shift} />
        {signedUp ? (
          <Badge label={t("Signed up")} icon="check" tone="good" />
        ) : (
          toggle
        )}
      </Row>
      {signedUp && (
        <Row wrap>
          <DownloadButton
            label={t("Add to calendar")}
            path={`/shifts/${id}/calendar`}
            fileName={`${name}.ics`}
          />
          {toggle}
        </Row>
      )}
    </Card>
  );
}

export function NextShifts({
  onlyLater,
}: {
  /** Leaves out a shift that is under way. */
  onlyLater: boolean;
}): ReactElement | null {
  const { campaignId, role } = useMember();
  const [showsAll, setShowsAll] = useState(false);
  const { data, dataUpdatedAt } = useQuery(
    trpc.shifts.offered.queryOptions(undefined, following("shifts")),
  );
  useEffect(() => {
    if (data)
      void enableNotifications().then(() =>
        setReminders(campaignId, shiftReminders(data.shifts, new Date())),
      );
  }, [campaignId, data]);
  const shifts = (data?.shifts ?? [])
    .filter(({ start }) => !onlyLater || Date.parse(start) > dataUpdatedAt)
    .filter(({ signedUp }) => signedUp || role !== "admin");
  const shown = shifts.filter(
    ({ signedUp }, place) => showsAll || signedUp || place < FEW,
  );
  if (!shifts.length) return null;
  return (
    <Section label={t("Next shifts")}>
      {shown.map((shift) => (
        <ShiftCard key={shift.id} shift={shift} />
      ))}
      {shown.length < shifts.length && (
        <Button
          label={t("More shifts")}
          variant="link"
          compact
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}
