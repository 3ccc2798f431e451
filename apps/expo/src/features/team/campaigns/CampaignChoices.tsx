// The account's campaigns, and the ways to get another.
import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { t } from "@field/rules/platform/translate";
import { ROLE_WORDS } from "@field/rules/team/roles";

import {
  Badge,
  Banner,
  Button,
  Card,
  Column,
  Icon,
  Row,
  Text,
} from "~/components/ui";
import { api, errorMessage } from "~/lib/api";
import type { Account } from "~/lib/session";
import { palette } from "~/styles";
import { openCampaign, openNewCampaign } from "./open-campaign";

export function CampaignChoices({
  account,
  onCreate,
}: {
  account: Account;
  onCreate: () => void;
}): ReactElement {
  const { memberships, mayCreateCampaigns } = account;
  const sample = useMutation({
    mutationFn: async () =>
      openNewCampaign((await api.sample.open.mutate()).campaignId),
  });
  const isNew = memberships.length === 0;
  return (
    <>
      {memberships.map(
        ({ campaignId, campaignName, campaignState, role, isSample }) => (
          <Card key={campaignId} onPress={() => openCampaign(campaignId)}>
            <Row>
              <Column fill gap="none">
                <Text variant="heading">{campaignName}</Text>
                <Text variant="small" tone="muted">
                  {t(ROLE_WORDS[role])} · {campaignState}
                </Text>
              </Column>
              {isSample && <Badge label={t("Sample")} />}
              <Icon name="chevron-right" color={palette.muted} />
            </Row>
          </Card>
        ),
      )}
      {isNew && (
        <Text variant="large" tone="muted">
          {mayCreateCampaigns
            ? t("Start your own, or look around an invented town first.")
            : t(
                "You're not in a campaign right now. Ask your organizer for an invite code.",
              )}
        </Text>
      )}
      {sample.error && (
        <Banner tone="error" message={errorMessage(sample.error)} />
      )}
      <Column gap="sm">
        {mayCreateCampaigns && (
          <Button
            label={t("Create campaign")}
            icon="plus"
            variant={isNew ? "primary" : "secondary"}
            onPress={onCreate}
          />
        )}
        {mayCreateCampaigns &&
          !memberships.some(({ isSample }) => isSample) && (
            <Button
              label={
                sample.isPending
                  ? t("Building the sample town…")
                  : t("Explore a sample campaign")
              }
              icon="compass"
              variant="secondary"
              busy={sample.isPending}
              onPress={() => sample.mutate()}
            />
          )}
        <Button
          label={t("Join with code")}
          icon="key"
          variant={isNew && !mayCreateCampaigns ? "primary" : "secondary"}
          onPress={() => router.push("/join")}
        />
      </Column>
    </>
  );
}
