// A prepared message, which the organizer texts or mails from their own device.
import type { ReactElement } from "react";
import { useState } from "react";
import { openURL } from "expo-linking";

import { mergeText } from "@field/rules/contacts/merge-fields";
import type { AppLanguage } from "@field/rules/platform/app-languages";
import {
  APP_LANGUAGE_TABLE,
  APP_LANGUAGES,
} from "@field/rules/platform/app-languages";
import { activeLanguage, inLanguage } from "@field/rules/platform/translate";
import { counted } from "@field/rules/platform/wording";
import { givenName } from "@field/rules/team/given-name";
import { describeLanguages, emailOf } from "@field/rules/team/roster-groups";

import { TextSheet } from "~/components/TextSheet";
import {
  Button,
  Column,
  Field,
  IconButton,
  ListRow,
  PillSwitch,
  Row,
  Sheet,
  Text,
  toast,
  toastError,
} from "~/components/ui";
import { mayDiscard } from "~/lib/may-discard";
import { useMember } from "~/lib/session";
import type { RosterMember } from "./team-data";

const LANGUAGES = APP_LANGUAGES.map((value) => ({
  value,
  label: APP_LANGUAGE_TABLE[value].name,
}));

/** Mail programs cut a longer link short. */
const MOST_IN_ONE_MAIL = 40;
const PAGE = 40;

interface MessageSheetProps {
  members: RosterMember[];
  prepare: () => string;
  onClose: () => void;
}

export function MessageSheet({
  members,
  prepare,
  onClose,
}: MessageSheetProps): ReactElement {
  const { campaignName } = useMember();
  const [language, setLanguage] = useState(activeLanguage);
  const [prepared, setPrepared] = useState(prepare);
  const [edits, setEdits] = useState<Partial<Record<AppLanguage, string>>>({});
  const [texting, setTexting] = useState<RosterMember>();
  const [openedIds, setOpenedIds] = useState<string[]>([]);
  const [shown, setShown] = useState(PAGE);
  const message = edits[language] ?? prepared;
  const reachable = members.filter((one) => one.mobile ?? emailOf(one));
  const mailable = members.filter(emailOf);

  const switchTo = async (chosen: AppLanguage) => {
    setPrepared(await inLanguage(chosen, prepare));
    setLanguage(chosen);
  };
  const messageFor = (member?: RosterMember) =>
    mergeText(message, { firstName: member && givenName(member.displayName) });
  const markOpened = (opened: RosterMember[]) =>
    setOpenedIds([...openedIds, ...opened.map(({ id }) => id)]);
  const mail = (to: RosterMember[]) => {
    const only = to.length === 1 ? to[0] : undefined;
    const addresses = to
      .map((one) => encodeURIComponent(emailOf(one)!).replace("%40", "@"))
      .join();
    const content = `subject=${encodeURIComponent(campaignName)}&body=${encodeURIComponent(messageFor(only))}`;
    openURL(
      only
        ? `mailto:${addresses}?${content}`
        : `mailto:?bcc=${addresses}&${content}`,
    ).then(
      () => markOpened(to),
      () => toast("No mail app opened."),
    );
  };

  if (texting)
    return (
      <TextSheet
        phone={texting.mobile}
        message={messageFor(texting)}
        onClose={() => setTexting(undefined)}
      />
    );
  const isUnsent = Object.keys(edits).length > 0 && openedIds.length === 0;
  return (
    <Sheet
      title="Send a message"
      subtitle="From your own number or address"
      onClose={async () => (await mayDiscard(isUnsent)) && onClose()}
    >
      <PillSwitch
        label="Language"
        options={LANGUAGES}
        value={language}
        onChange={(chosen) => void switchTo(chosen).catch(toastError)}
      />
      <Field
        label="Message"
        hint="{firstName} becomes each person's name."
        multiline
        style={{ minHeight: 200 }}
        value={message}
        onChangeText={(text) => setEdits({ ...edits, [language]: text })}
      />
      {mailable.length > 1 && mailable.length <= MOST_IN_ONE_MAIL && (
        <Button
          label={`Mail ${mailable.length} at once`}
          icon="mail"
          variant="secondary"
          compact
          onPress={() => mail(mailable)}
        />
      )}
      <Column gap="none">
        {reachable.slice(0, shown).map((member) => (
          <ListRow
            key={member.id}
            title={member.displayName}
            subtitle={
              openedIds.includes(member.id)
                ? "Message opened"
                : describeLanguages(member) || null
            }
            trailing={
              <Row>
                {member.mobile && (
                  <IconButton
                    icon="message-square"
                    label={`Text ${member.displayName}`}
                    onPress={() => {
                      markOpened([member]);
                      setTexting(member);
                    }}
                  />
                )}
                {emailOf(member) && (
                  <IconButton
                    icon="mail"
                    label={`Mail ${member.displayName}`}
                    onPress={() => mail([member])}
                  />
                )}
              </Row>
            }
          />
        ))}
      </Column>
      {reachable.length > shown && (
        <Button
          label="Show more"
          variant="link"
          compact
          onPress={() => setShown(shown + PAGE)}
        />
      )}
      {reachable.length < members.length && (
        <Text variant="small" tone="muted">
          {counted(members.length - reachable.length, "member")} gave no number
          or email.
        </Text>
      )}
    </Sheet>
  );
}
