// The admin's record of what was done with the campaign's data, and the ways to take it out or erase it.
import type { ReactElement } from "react";
import { useState } from "react";

import { DownloadButton } from "~/components/DownloadButton";
import { Button, Card, Row, Screen, Section, Text } from "~/components/ui";
import { queryClient, trpc } from "~/lib/api";
import { useMember } from "~/lib/session";
import { ActivityLog } from "./ActivityLog";
import { DeleteCampaignSheet } from "./DeleteCampaignSheet";

export function CampaignDataScreen(): ReactElement {
  const { campaignName } = useMember();
  const [deleting, setDeleting] = useState(false);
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
          <DownloadButton
            label="Export everything"
            path="/campaign/export"
            fileName="campaign.zip"
            onSaved={() =>
              queryClient.invalidateQueries(trpc.audit.pathFilter())
            }
          />
          <Button
            compact
            variant="danger"
            icon="trash-2"
            label="Delete campaign"
            onPress={() => setDeleting(true)}
          />
        </Row>
      </Card>
      <Section label="Activity">
        <ActivityLog />
      </Section>
      {deleting && <DeleteCampaignSheet onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
