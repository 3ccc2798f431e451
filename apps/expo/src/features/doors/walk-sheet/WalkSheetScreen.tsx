// Prints a turf's walk sheet, and takes its results in the same order.
import type { ReactElement } from "react";
import { useMemo } from "react";
import { useMutation } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";

import { counted } from "@field/rules/platform/wording";
import type { TurfPacket } from "@field/validators/doors/turfs";

import {
  Banner,
  Button,
  Column,
  QueryView,
  Screen,
  Select,
  Text,
  toast,
  toastError,
} from "~/components/ui";
import { daysFromToday, formatDate } from "~/lib/format";
import { useMember } from "~/lib/session";
import { useKeptDraft } from "~/lib/use-kept-draft";
import { LongList } from "~/platform/long-list";
import { printPage } from "~/platform/print";
import { space } from "~/styles";
import type { DoorDraft } from "../canvass";
import { entryFor, logDoors, useResults, useTurf } from "../canvass";
import { withPaperTimes } from "./paper-times";
import { linesToKnock, sheetLines } from "./sheet-lines";
import { SheetLineForm } from "./SheetLineForm";
import { walkSheetPage } from "./walk-sheet-page";

const DAYS_OFFERED = 30;
const LINE_HEIGHT = 110;

interface TypedSheet {
  /** YYYY-MM-DD. */
  walkedOn?: string;
  /** By voter id. */
  drafts: Record<string, DoorDraft | undefined>;
}

export function WalkSheetScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTurf(id);
  if (query.data) return <WalkSheet key={id} turf={query.data} />;
  return (
    <Screen compact title="Walk sheet" back={`/turfs/${id}`}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function WalkSheet({ turf }: { turf: TurfPacket }): ReactElement {
  const { campaignName } = useMember();
  const { results, refused } = useResults(turf);
  const lines = useMemo(
    () => sheetLines(turf.stops, results),
    [turf.stops, results],
  );
  const typed = useKeptDraft<TypedSheet>(`walk-sheet ${turf.id}`, {
    drafts: {},
  });
  const today = daysFromToday(0);
  const { drafts, walkedOn = today } = typed.draft;
  const entries = Object.entries(drafts).flatMap(([voterId, draft]) =>
    draft?.outcome
      ? entryFor(voterId, { ...draft, outcome: draft.outcome }, turf.script)
      : [],
  );
  const save = useMutation({
    mutationFn: () => logDoors(turf, withPaperTimes(entries, walkedOn)),
    onSuccess: (ids) => {
      typed.forget();
      toast(`${counted(ids.length, "result")} saved`);
    },
  });
  const print = () => {
    const left = linesToKnock(lines);
    if (left.length)
      printPage(walkSheetPage(turf, left, campaignName)).catch(toastError);
    else toast("No door is left to knock.");
  };

  const isDraft = turf.status === "draft";
  const head = isDraft ? (
    <Banner
      tone="caution"
      message="This turf is a draft. Dispatch it before it is walked, and its results can be typed in here."
    />
  ) : (
    <Column style={{ paddingBottom: space.md }}>
      <Text tone="muted">
        Print the doors that are left. When the paper comes back, enter what was
        circled.
      </Text>
      {refused.length > 0 && (
        <Banner
          tone="caution"
          title={`${counted(refused.length, "result was", "results were")} not accepted`}
          message={refused[0]!.reason ?? ""}
        />
      )}
      <Select
        label="Walked on"
        value={walkedOn}
        placeholder={formatDate(walkedOn)}
        options={Array.from({ length: DAYS_OFFERED }, (_, ago) => {
          const value = daysFromToday(-ago);
          return {
            value,
            label: ["Today", "Yesterday"][ago] ?? formatDate(value),
          };
        })}
        onChange={(day) => typed.setDraft({ drafts, walkedOn: day })}
      />
    </Column>
  );
  return (
    <Screen
      compact
      scroll={false}
      title={`Walk sheet: ${turf.name}`}
      back={`/turfs/${turf.id}`}
      actions={
        <Button
          compact
          variant="secondary"
          icon="printer"
          label="Print"
          onPress={print}
        />
      }
      footer={
        !isDraft && (
          <>
            {save.error && <Banner tone="error" message={save.error.message} />}
            <Button
              label={
                entries.length
                  ? `Save ${counted(entries.length, "result")}`
                  : "Save"
              }
              disabled={!entries.length}
              busy={save.isPending}
              onPress={() => save.mutate()}
            />
          </>
        )
      }
    >
      <LongList
        data={isDraft ? [] : lines}
        extraData={typed.draft}
        estimatedItemSize={LINE_HEIGHT}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        ListHeaderComponent={head}
        keyExtractor={({ voter }) => voter.id}
        renderItem={({ item }) => (
          <SheetLineForm
            line={item}
            questions={turf.script?.questions ?? []}
            draft={drafts[item.voter.id]}
            onChange={(draft) =>
              typed.setDraft({
                walkedOn,
                drafts: { ...drafts, [item.voter.id]: draft },
              })
            }
          />
        )}
      />
    </Screen>
  );
}
