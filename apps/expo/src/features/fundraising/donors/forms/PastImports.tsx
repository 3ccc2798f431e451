// What earlier files left to do: rows to check, and imports to undo.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";

import { formatMoney } from "@field/rules/fundraising/money";
import { counted } from "@field/rules/platform/wording";
import type {
  GiftAnswers,
  GiftQuestions,
} from "@field/validators/fundraising/donors";

import {
  Button,
  Card,
  confirm,
  ListRow,
  Row,
  Section,
  Text,
} from "~/components/ui";
import { api, trpc } from "~/lib/api";
import { formatDate, formatDateTime } from "~/lib/format";
import { useAction } from "../use-action";

const describe = ({
  name,
  amount,
  date,
}: GiftQuestions["questions"][number]["row"]): string =>
  `${name}, ${formatMoney(amount)} on ${formatDate(date)}`;

export function GiftsToCheck(): ReactElement | null {
  const { data } = useQuery(trpc.donors.giftQuestions.queryOptions());
  const { run, busy } = useAction();
  if (!data?.total) return null;
  const { questions, total } = data;
  const answering = (label: string, answers: GiftAnswers) => (
    <Button
      compact
      variant="secondary"
      label={label}
      disabled={busy}
      onPress={() => run(() => api.donors.answerGifts.mutate(answers))}
    />
  );
  const ids = questions.map(({ id }) => id);
  return (
    <Section label={`${counted(total, "gift")} to check`}>
      {ids.length > 1 && (
        <Row wrap>
          {answering(`These ${ids.length} are the same`, {
            ids,
            answer: "same",
          })}
          {answering(`Add these ${ids.length}`, { ids, answer: "another" })}
        </Row>
      )}
      {questions.map(({ id, row, onFile }) => {
        const isEqual = !onFile || describe(onFile) === describe(row);
        return (
          <Card key={id}>
            <Text variant="strong">{describe(row)}</Text>
            <Text variant="small" tone="muted">
              {isEqual
                ? "An earlier file had a gift just like it."
                : `An earlier file had ${describe(onFile)}.`}
            </Text>
            <Row wrap>
              {answering(isEqual ? "Same gift" : "Correct that gift", {
                ids: [id],
                answer: "same",
              })}
              {answering("Add as another", { ids: [id], answer: "another" })}
            </Row>
          </Card>
        );
      })}
    </Section>
  );
}

export function PastImports({
  onUndo,
}: {
  onUndo: () => void;
}): ReactElement | null {
  const { data } = useQuery(trpc.donors.imports.queryOptions());
  const { run, busy } = useAction();
  const undo = async (id: string, name: string) => {
    const isWanted = await confirm({
      title: `Undo ${name}?`,
      message:
        "Its gifts and new donors are removed, and what it changed is put back. Anyone who has since given or been called stays.",
      confirmLabel: "Undo import",
      danger: true,
    });
    if (isWanted) run(() => api.donors.undoImport.mutate({ id }).then(onUndo));
  };
  if (!data?.imports.length) return null;
  return (
    <Section label="Imported">
      {data.imports.map(({ id, name, createdAt }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={formatDateTime(createdAt)}
          trailing={
            <Button
              compact
              variant="secondary"
              label="Undo"
              busy={busy}
              onPress={() => undo(id, name)}
            />
          }
        />
      ))}
    </Section>
  );
}
