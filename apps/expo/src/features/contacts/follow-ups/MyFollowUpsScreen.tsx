// The follow-ups that a member owns, whatever their role.
import type { ReactElement } from "react";
import { router } from "expo-router";

import { t } from "@field/rules/platform/translate";

import { Column, EmptyState, QueryView, Screen } from "~/components/ui";
import { FollowUpCard } from "./FollowUpCard";
import { useMyFollowUps } from "./MyFollowUps";

export function MyFollowUpsScreen(): ReactElement {
  const mine = useMyFollowUps();
  return (
    <Screen back="/" title={t("Your follow-ups")} emphasis="follow-ups">
      <QueryView query={mine}>
        {(followUps) =>
          followUps.length === 0 ? (
            <EmptyState
              icon="check"
              title={t("All followed up")}
              message={t(
                "When an organizer gives you one, it appears on Home.",
              )}
              action={{
                label: t("Go to Home"),
                onPress: () => router.dismissTo("/"),
              }}
            />
          ) : (
            <Column>
              {followUps.map((followUp) => (
                <FollowUpCard key={followUp.id} followUp={followUp} />
              ))}
            </Column>
          )
        }
      </QueryView>
    </Screen>
  );
}
