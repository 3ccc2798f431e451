// The end of a sitting: what the caller did today, and what the team did with it.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";

import { plural, t } from "@field/rules/platform/translate";
import type { Recap } from "@field/validators/phone/sitting";

import {
  Banner,
  Button,
  Card,
  goBack,
  Loading,
  ProgressBar,
  Row,
  Screen,
  SectionLabel,
  Stat,
  Text,
} from "~/components/ui";
import { syncNow, useOnSynced } from "~/features/platform/outbox";
import { ComingBack } from "~/features/team/shifts";
import { api } from "~/lib/api";
import { formatCount } from "~/lib/format";

function OwnWork({ mine }: Recap): ReactElement {
  return (
    <Card aria-label={t("You, today")}>
      <SectionLabel>{t("You, today")}</SectionLabel>
      <Row wrap>
        <Stat label={t("Dials")} value={mine.dials} />
        <Stat label={t("Conversations")} value={mine.conversations} />
        <Stat label={t("Quality")} value={mine.qualityConversations} />
      </Row>
      {mine.supporters > 0 && (
        <Text tone="good">
          {plural(
            mine.supporters,
            "You found # supporter.",
            "You found # supporters.",
          )}
        </Text>
      )}
    </Card>
  );
}

function Followed({ followed }: Recap): ReactElement | null {
  const { followUps, followUpsOwned, followUpsDone, supportersVoted } =
    followed;
  if (followUps + supportersVoted === 0) return null;
  return (
    <Card aria-label={t("What came of your calls")}>
      <SectionLabel>{t("What came of your calls")}</SectionLabel>
      <Row wrap>
        {followUps > 0 && (
          <>
            <Stat label={t("Follow-ups")} value={followUps} />
            <Stat label={t("Under way")} value={followUpsOwned} />
            <Stat label={t("Done")} value={followUpsDone} />
          </>
        )}
        {supportersVoted > 0 && (
          <Stat
            label={t("Supporters who have voted")}
            value={supportersVoted}
            tone="good"
          />
        )}
      </Row>
    </Card>
  );
}

function TeamWork({ team, progress }: Recap): ReactElement {
  return (
    <Card aria-label={t("The team, today")}>
      <SectionLabel>{t("The team, today")}</SectionLabel>
      <Row wrap>
        <Stat label={t("Callers")} value={team.callers} />
        <Stat label={t("Conversations")} value={team.conversations} />
        <Stat label={t("Supporters")} value={team.supporters} />
      </Row>
      <ProgressBar
        label={t("Voters that the team has contacted")}
        value={progress.contacted}
        secondary={progress.attempted}
        total={progress.total}
      />
      <Text variant="small" tone="muted">
        {t("{contacted} of {total} contacted so far", {
          contacted: formatCount(progress.contacted),
          total: formatCount(progress.total),
        })}
      </Text>
    </Card>
  );
}

export function FinishScreen({
  id,
  onResume,
}: {
  id: string;
  onResume: () => void;
}): ReactElement {
  const {
    data: recap,
    failureCount,
    refetch,
  } = useQuery({
    queryKey: ["recap", id],
    async queryFn() {
      await syncNow();
      const since = new Date(new Date().setHours(0, 0, 0, 0)).toISOString();
      return api.sitting.recap.query({ id, since });
    },
    networkMode: "always",
    gcTime: 0,
  });
  useOnSynced(() => failureCount > 0 && refetch());
  return (
    <Screen
      title={t("Thank you")}
      emphasis="you"
      subtitle={recap?.name}
      footer={
        <>
          <Button label={t("Back to Home")} onPress={() => goBack("/")} />
          <Button
            variant="link"
            compact
            label={t("Keep calling")}
            onPress={onResume}
          />
        </>
      }
    >
      {recap ? (
        <>
          <OwnWork {...recap} />
          <ComingBack on="finish" />
          <Followed {...recap} />
          <TeamWork {...recap} />
        </>
      ) : failureCount > 0 ? (
        <Banner
          message={t(
            "Your totals can't be fetched just now. Everything that you logged is safe.",
          )}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
