// Who is being called, why they are next, and what the campaign has heard from them.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { formatPhone } from "@field/rules/platform/format-phone";
import { fullName, nameCase } from "@field/rules/platform/name-case";
import { fromServer, t } from "@field/rules/platform/translate";

import type { IconName } from "~/components/ui";
import { Badge, Button, Card, Column, Icon, Row, Text } from "~/components/ui";
import { ShownColumns } from "~/features/contacts/scripts";
import { BallotBadge } from "~/features/voters/elections";
import { palette, space, textSize } from "~/styles";
import type { CallView } from "../call-view";
import { voterTime } from "../sitting/voter-time";
import { EarlierContacts } from "./EarlierContacts";
import { WhoAnswered } from "./WhoAnswered";

const REOPENED_WORDS = {
  correction: /* i18n */ "Correcting a result",
  ring_back: /* i18n */ "They called you back",
};

function Fact({
  icon,
  children,
}: {
  icon: IconName;
  children: string;
}): ReactElement {
  return (
    <Row style={styles.fact}>
      <Icon name={icon} size={14} color={palette.link} />
      <Text variant="small" selectable style={styles.shrink}>
        {children}
      </Text>
    </Row>
  );
}

/** `withRedial` is for layouts where Call gives way to the result form. */
export function VoterCard({
  view,
  withRedial,
}: {
  view: CallView;
  withRedial?: boolean;
}): ReactElement {
  const { call, voter, now, state, store, actions, refusal } = view;
  const status = call.reopened
    ? t(REOPENED_WORDS[call.reopened.as])
    : call.draft?.wasUndone && t("Undone. Choose a new outcome, or skip");
  const about = [
    voter.age !== null && t("Age {age}", { age: voter.age }),
    voter.party,
    voter.city && nameCase(voter.city),
  ]
    .filter(Boolean)
    .join(" · ");
  return (
    <Card accent={palette.phone} aria-label={t("Voter")}>
      {status && <Badge tone="caution" icon="edit-3" label={status} />}
      {refusal && !call.draft && (
        <Badge tone="error" icon="phone-off" label={t("Don't dial")} />
      )}
      <Row wrap>
        <Column gap="none" style={styles.name}>
          <Text
            variant="title"
            level={2}
            aria-live="polite"
            testID="voter-name"
            style={styles.title}
          >
            {fullName(voter)}
          </Text>
          {about ? (
            <Text variant="small" tone="muted">
              {about}
            </Text>
          ) : null}
        </Column>
        {withRedial && call.draft && !call.reopened && !refusal && (
          <Button
            variant="secondary"
            compact
            icon="phone"
            label={t("Call")}
            aria-label={t("Call {phone}", { phone: formatPhone(call.phone) })}
            busy={state.isChecking}
            onPress={() => actions.call(store)}
          />
        )}
      </Row>
      <BallotBadge ballot={voter.ballot} />
      <ShownColumns voter={voter} />
      <Column gap="sm">
        <Row wrap gap="xs">
          <Fact icon="phone">{formatPhone(call.phone)}</Fact>
          <Fact icon="clock">
            {t("{time} their time", { time: voterTime(now, call.timeZone) })}
          </Fact>
        </Row>
        {!call.reopened && call.why ? (
          <Text variant="caption" tone={call.callBackAt ? "caution" : "muted"}>
            {t("Why next: {why}", {
              why: call.why.split(" · ").map(fromServer).join(" · "),
            })}
          </Text>
        ) : null}
      </Column>
      {call.voters.length > 1 && <WhoAnswered view={view} />}
      <EarlierContacts key={voter.id} history={voter.history} />
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  title: textSize(28, 34),
  fact: { flexShrink: 1, gap: 6, marginRight: space.sm },
  shrink: { flexShrink: 1 },
});
