// One turf on foot: its map, its stops as a list, 3D mode, and the sheets that log a door.
import type { ReactElement } from "react";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@field/rules/platform/translate";
import type { TurfPacket } from "@field/validators/doors/turfs";

import {
  Banner,
  Chip,
  ChipRow,
  Column,
  PillSwitch,
  Screen,
  useIsWide,
} from "~/components/ui";
import { ContactProgress } from "~/features/contacts/attempts";
import { useKeptDraft } from "~/lib/use-kept-draft";
import { palette, space } from "~/styles";
import { CanvassMap } from "./CanvassMap";
import { LocationPrompt } from "./LocationPrompt";
import { NextStop } from "./NextStop";
import { keptTurfIds } from "./offline/kept-turfs";
import { useResults } from "./offline/use-turf";
import { StopSheet } from "./sheets/StopSheet";
import { StopList } from "./StopList";
import { useLocation } from "./use-location";
import type { WalkOrder } from "./use-walk";
import { useWalk } from "./use-walk";

const VIEWS = [
  { value: "map", label: /* i18n */ "Map" },
  { value: "list", label: /* i18n */ "List" },
  { value: "3d", label: "3D" },
] as const;
type CanvassView = (typeof VIEWS)[number]["value"];

const ORDERS = [
  { value: "nearest", label: /* i18n */ "Nearest first" },
  { value: "street", label: /* i18n */ "By street and side" },
] as const;

export function Canvass({
  turf,
  offline,
}: {
  turf: TurfPacket;
  offline: boolean;
}): ReactElement {
  const isWide = useIsWide();
  const location = useLocation();
  const { results, refused } = useResults(turf);
  const { draft: order, setDraft: setOrder } = useKeptDraft<WalkOrder>(
    "walk-order",
    "nearest",
  );
  const walk = useWalk(turf.stops, results, location.firstAt, order);
  const [chosenView, setView] = useState<CanvassView>("map");
  const [isPrompting, setPrompting] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const isPossible = { map: true, list: !isWide, "3d": location.isAllowed };
  const view = isPossible[chosenView] ? chosenView : "map";
  const openStop = walk.stops.find(({ id }) => id === openId);

  const choose = (next: CanvassView) =>
    next === "3d" && !location.isAllowed ? setPrompting(true) : setView(next);
  const head = (
    <Column style={styles.head}>
      <ContactProgress
        {...walk.progress}
        total={walk.progress.voters}
        color={palette.doors}
      />
      <PillSwitch
        label={t("View")}
        options={VIEWS.filter(({ value }) => !isWide || value !== "list").map(
          ({ value, label }) => ({ value, label: t(label) }),
        )}
        value={view}
        onChange={choose}
      />
      {turf.status === "draft" && (
        <Banner
          tone="caution"
          message={t("This turf is a draft. Dispatch it before logging doors.")}
        />
      )}
      {!keptTurfIds().includes(turf.id) && (
        <Banner
          tone="caution"
          message={t(
            "This device has no room to store the turf, so it will not reopen offline.",
          )}
        />
      )}
    </Column>
  );
  const list = (
    <>
      <View style={styles.orders}>
        <ChipRow label={t("Order")}>
          {ORDERS.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={t(label)}
              selected={value === order}
              onPress={() => setOrder(value)}
            />
          ))}
        </ChipRow>
      </View>
      <StopList key={order} walk={walk} onOpen={setOpenId} />
    </>
  );
  const next = <NextStop walk={walk} onOpen={setOpenId} />;
  const map = (
    <CanvassMap
      turf={turf}
      walk={walk}
      location={location}
      is3d={view === "3d"}
      offline={offline}
      onOpen={setOpenId}
    />
  );
  return (
    <Screen
      back
      compact
      width="full"
      scroll={false}
      title={turf.name}
      footer={!isWide && next}
    >
      {isWide ? (
        <View style={styles.beside}>
          <View style={styles.side}>
            {head}
            {list}
            <View style={styles.next}>{next}</View>
          </View>
          {map}
        </View>
      ) : (
        <>
          {head}
          {view === "list" ? list : map}
        </>
      )}
      {openStop && (
        <StopSheet
          turf={turf}
          stop={openStop}
          refused={refused}
          onClose={() => setOpenId(undefined)}
        />
      )}
      {isPrompting && (
        <LocationPrompt
          ask={location.ask}
          onClose={(isAllowed) => {
            setPrompting(false);
            setView(isAllowed ? "3d" : "map");
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { gap: 12, paddingHorizontal: space.md, paddingBottom: 12 },
  orders: { paddingHorizontal: space.md, paddingBottom: space.xs },
  beside: { flex: 1, flexDirection: "row" },
  side: { width: 380 },
  next: { padding: space.md, borderTopWidth: 1, borderColor: palette.line },
});
