// The Team tab: invites and the roster.
import type { ReactElement } from "react";
import { useState } from "react";
import { useMutation, useQuery } from "@tanstack/react-query";

import {
  Button,
  QueryView,
  Row,
  Screen,
  TwoPane,
  useIsWide,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { useLive } from "~/lib/use-live";
import { InviteOptionsSheet } from "../invites/InviteOptionsSheet";
import { Invites } from "../invites/Invites";
import { InviteSheet } from "../invites/InviteSheet";
import { Shifts } from "../shifts/planning/Shifts";
import { LikelyTwins } from "./LikelyTwins";
import { Roster } from "./Roster";
import type { SharedInvite } from "./team-data";
import { TEAM_CHANGE } from "./team-data";

export function TeamScreen(): ReactElement {
  const isWide = useIsWide();
  const live = useLive(
    "members",
    "invites",
    "shifts",
    "attempts",
    "signatures",
    "voids",
  );
  const invites = useQuery({ ...trpc.invites.list.queryOptions(), ...live });
  const roster = useQuery({ ...trpc.members.list.queryOptions(), ...live });
  const shifts = useQuery({ ...trpc.shifts.list.queryOptions(), ...live });
  const [sheet, setSheet] = useState<SharedInvite | "options" | null>(null);
  const create = useMutation(
    trpc.invites.create.mutationOptions({
      ...TEAM_CHANGE,
      onSuccess: setSheet,
    }),
  );
  const close = () => setSheet(null);

  const actions = invites.data && (
    <Row wrap>
      <Button
        label="Invite volunteers"
        icon="user-plus"
        busy={create.isPending}
        onPress={() => create.mutate({ role: "volunteer" })}
        style={{ flexGrow: 1 }}
      />
      <Button
        label="Options"
        aria-label="Invite with options"
        variant="secondary"
        onPress={() => setSheet("options")}
      />
    </Row>
  );
  return (
    <Screen
      title="Your team"
      emphasis="team"
      width="wide"
      actions={isWide && actions}
      footer={!isWide && actions}
    >
      <QueryView query={invites}>
        {(list) => (
          <>
            <TwoPane
              leftWidth={400}
              left={
                <>
                  <Invites invites={list.invites} onOpen={setSheet} />
                  <QueryView query={shifts}>
                    {(data) => (
                      <Shifts {...data} members={roster.data?.members ?? []} />
                    )}
                  </QueryView>
                </>
              }
              right={
                <QueryView query={roster}>
                  {({ members, twins }) => (
                    <>
                      <LikelyTwins twins={twins} members={members} />
                      <Roster
                        members={members}
                        invites={list}
                        shifts={shifts.data?.shifts ?? []}
                      />
                    </>
                  )}
                </QueryView>
              }
            />
            {sheet === "options" && (
              <InviteOptionsSheet onCreated={setSheet} onClose={close} />
            )}
            {sheet && sheet !== "options" && (
              <InviteSheet invite={sheet} reach={list.reach} onClose={close} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
