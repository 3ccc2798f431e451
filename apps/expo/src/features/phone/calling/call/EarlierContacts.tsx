// The latest contact and every quality conversation, with the rest a tap away.
import type { ReactElement } from "react";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { plural, t } from "@field/rules/platform/translate";
import type { EarlierContact } from "@field/validators/phone/calling";

import { Button, Column, Row } from "~/components/ui";
import { ContactRow } from "~/features/contacts/attempts";
import { palette } from "~/styles";

export function EarlierContacts({
  history,
}: {
  history: EarlierContact[];
}): ReactElement | null {
  const [showsAll, setShowsAll] = useState(false);
  if (history.length === 0) return null;
  const shown = history.filter(
    ({ quality }, position) => showsAll || quality || position === 0,
  );
  const hidden = history.length - shown.length;
  return (
    <Column
      gap="sm"
      role="group"
      aria-label={t("Earlier contacts")}
      style={styles.list}
    >
      {shown.map((contact) => (
        <ContactRow key={contact.id} contact={contact} />
      ))}
      {hidden > 0 && (
        <Row>
          <Button
            variant="link"
            compact
            label={plural(
              hidden,
              "Show # more contact",
              "Show # more contacts",
            )}
            onPress={() => setShowsAll(true)}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 12, borderTopWidth: 1, borderColor: palette.line },
});
