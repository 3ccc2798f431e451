// The admin's record of what was done with the campaign's data, and the ways to take it out or erase it.
import type { ReactElement } from "react";
import { useState } from "react";
import { useMutation } from "@tanstack/react-query";

import {
  Banner,
  Button,
  Card,
  EmptyState,
  Row,
  Screen,
  Section,
  Text,
} from "~/components/ui";
import { errorMessage, queryClient, trpc } from "~/lib/api";
import { useMember } from "~/lib/session";
import { saveDownload } from "~/platform/files";
import { ActivityLog } from "./ActivityLog";
import { DeleteCampaignSheet } from "./DeleteCampaignSheet";

export function CampaignDataScreen(): ReactElement {
  const { campaignName, role } = useMember();
  const [deleting, setDeleting] = useState(false);
  const download = useMutation({
    mutationFn: () => saveDownload("/campaign/export", "campaign.zip"),
    onSuccess: () => queryClient.invalidateQueries(trpc.audit.pathFilter()),
  });
  if (role !== "admin")
    return (
      <Screen>
        <EmptyState
          icon="lock"
          title="Only organizers manage the campaign's data"
        />
      </Screen>
    );
  return (
    <Screen
      title="Your data"
      emphasis="data"
      subtitle={`It belongs to ${campaignName} alone.`}
    >
      <Card>
        <Text tone="muted">
          The export is a zip of every voter, list, result, signature and donor.
          Keep it private.
        </Text>
        <Row wrap>
          <Button
            compact
            variant="secondary"
            icon="download"
            label="Export everything"
            busy={download.isPending}
            onPress={() => download.mutate()}
          />
          <Button
            compact
            variant="danger"
            icon="trash-2"
            label="Delete campaign"
            onPress={() => setDeleting(true)}
          />
        </Row>
        {download.error && (
          <Banner tone="error" message={errorMessage(download.error)} />
        )}
      </Card>
      <Section label="Activity">
        <ActivityLog />
      </Section>
      {deleting && <DeleteCampaignSheet onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
