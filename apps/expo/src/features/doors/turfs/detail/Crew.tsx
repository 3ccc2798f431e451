// Who walks a turf, who has yet to open it, and the link to send them.
import type { ReactElement } from "react";
import { useState } from "react";
import { View } from "react-native";

import type { TurfPacket } from "@field/validators/doors/turfs";

import {
  Badge,
  Button,
  Card,
  ListRow,
  Row,
  Section,
  Text,
  toast,
} from "~/components/ui";
import { shareText } from "~/platform/share";
import { AssignSheet } from "./AssignSheet";

export function Crew({ turf }: { turf: TurfPacket }): ReactElement {
  const { name, link, status, assignees } = turf;
  const [isAssigning, setAssigning] = useState(false);
  const isOut = status !== "draft";
  const sendLink = async () => {
    if ((await shareText(`Your turf, ${name}: ${link}`)) === "copied")
      toast("Link copied");
  };
  return (
    <Section label="Volunteers">
      <Card>
        {assignees.length === 0 ? (
          <Text variant="small" tone="muted">
            Nobody yet. Assign members here, or choose this turf on an invite in
            Team: each newcomer gets one turf of its pool.
          </Text>
        ) : (
          <View>
            {assignees.map(({ id, displayName, hasOpened }) => (
              <ListRow
                key={id}
                title={displayName}
                trailing={
                  isOut && (
                    <Badge
                      label={hasOpened ? "Opened" : "Not opened"}
                      tone={hasOpened ? "good" : "caution"}
                    />
                  )
                }
              />
            ))}
          </View>
        )}
        <Row wrap>
          <Button
            compact
            variant="secondary"
            icon="user-plus"
            label="Assign"
            onPress={() => setAssigning(true)}
          />
          {isOut && assignees.length > 0 && (
            <Button
              compact
              variant="secondary"
              icon="link"
              label="Send link"
              onPress={sendLink}
            />
          )}
        </Row>
      </Card>
      {isAssigning && (
        <AssignSheet turf={turf} onClose={() => setAssigning(false)} />
      )}
    </Section>
  );
}
