// Code, name, location. The step lives in the address, so that a reload stays on it.
import type { ReactElement } from "react";
import { useState } from "react";
import { router, useLocalSearchParams } from "expo-router";

import { normalizeCode } from "@field/rules/team/invite-code";

import { useLanguage } from "~/lib/language";
import { useSession } from "~/lib/session";
import { formShownAt } from "~/platform/early-form/take-over";
import { CodeStep } from "./CodeStep";
import { LocationStep } from "./LocationStep";
import { NameStep } from "./NameStep";
import { StraightToWork } from "./StraightToWork";
import { TrustServerStep } from "./TrustServerStep";
import { untrustedServer } from "./untrusted-server";
import { useInvite } from "./use-invite";

type JoinParams = Partial<Record<"code" | "key" | "server" | "step", string>>;

const go = ({ code, key, server, step }: JoinParams) =>
  router.setParams({ code, key, server, step });

export function JoinScreen(): ReactElement {
  const { code, key, server, step } = useLocalSearchParams<JoinParams>();
  const session = useSession();
  useLanguage();
  const [startedAt] = useState(formShownAt);
  const newServer = untrustedServer(server);
  const invite = code ? { code: normalizeCode(String(code)), key } : null;
  const isReady = !newServer && session.server !== "";
  const { details, refusal } = useInvite(isReady ? invite : null);

  if (newServer) return <TrustServerStep origin={newServer} />;
  if (step === "location" && session.token) return <LocationStep />;
  if (!invite || !isReady || refusal || step === "code")
    return <CodeStep previous={invite} refusal={refusal} onInvite={go} />;
  if (details?.work && step !== "name")
    return (
      <StraightToWork
        invite={invite}
        name={details.returningName}
        {...details.work}
      />
    );
  return (
    <NameStep
      invite={invite}
      details={details}
      startedAt={startedAt}
      onBack={() => go({ ...invite, step: "code" })}
      onJoined={() => go({ step: "location" })}
    />
  );
}
