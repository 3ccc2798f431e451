// One answer, as plain text, with Copy and any draft that the member may save.
import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { t } from "@field/rules/platform/translate";
import type {
  AssistantAction,
  AssistantReply,
} from "@field/validators/assistant/assistant";

import { Banner, Button, Card, Row, Text, toast } from "~/components/ui";
import { errorMessage, queryClient, trpc } from "~/lib/api";
import { copyText } from "~/platform/share";

function SaveScript({ script }: AssistantAction): ReactElement {
  const save = useMutation(
    trpc.scripts.create.mutationOptions({
      onSuccess: () => {
        toast(t("Script saved"));
        return queryClient.invalidateQueries(trpc.scripts.pathFilter());
      },
    }),
  );
  const saved = save.data;
  if (saved)
    return (
      <Button
        label={t("Open script")}
        icon="check"
        variant="secondary"
        compact
        onPress={() => router.push(`/scripts/${saved.id}`)}
      />
    );
  return (
    <>
      {save.error && <Banner tone="error" message={errorMessage(save.error)} />}
      <Button
        label={t("Save as script")}
        variant="secondary"
        compact
        busy={save.isPending}
        onPress={() => save.mutate(script)}
      />
    </>
  );
}

/** A line that opens a list is its heading. */
function Paragraph({ text }: { text: string }): ReactElement {
  const [heading = ""] = /^[^•\n]+(?=\n•)/.exec(text) ?? [];
  return (
    <Text selectable>
      {heading ? <Text variant="strong">{heading}</Text> : null}
      {text.slice(heading.length)}
    </Text>
  );
}

export function Reply({ text, actions }: AssistantReply): ReactElement {
  const copy = () =>
    copyText(text).then(
      () => toast(t("Copied")),
      () => toast(t("Could not copy. Select the text instead.")),
    );
  return (
    <Card aria-label={t("Assistant's answer")}>
      {text.split(/\n{2,}/).map((paragraph, at) => (
        <Paragraph key={at} text={paragraph} />
      ))}
      <Row wrap>
        {actions.map((action) => (
          <SaveScript key={action.script.title} {...action} />
        ))}
        <Button
          label={t("Copy")}
          icon="copy"
          variant="link"
          compact
          onPress={copy}
        />
      </Row>
    </Card>
  );
}
