// A call on a phone: everything to read scrolls, and the taps of a miss stay under the thumb.
import type { ReactElement } from "react";
import { useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { t } from "@field/rules/platform/translate";

import {
  Button,
  Card,
  Column,
  Row,
  Screen,
  SectionLabel,
} from "~/components/ui";
import type { LayoutProps } from "../call-view";
import { BesideNext } from "../result/BesideNext";
import { MoreOutcomes } from "../result/MoreOutcomes";
import { OutcomeTiles } from "../result/OutcomeTiles";
import { ResultDetails } from "../result/ResultDetails";
import { editDraft } from "../session/sitting-store";
import { ScriptCard } from "./ScriptCard";
import { CallButton, NextButton, SkipButton } from "./StepButtons";
import { useCallScroll } from "./use-call-scroll";
import { useCallShortcuts } from "./use-call-shortcuts";
import { VoterCard } from "./VoterCard";

/** Large text can make the outcomes taller than this share of the screen. They then scroll with the script. */
const PINNED_SHARE = 0.16;

export function NarrowCall({
  view,
  header,
  top,
  alert,
  hint,
}: LayoutProps): ReactElement {
  useCallShortcuts(view);
  const { call, store } = view;
  const scroller = useCallScroll(view, true);
  const { height } = useWindowDimensions();
  const [arePinned, setPinned] = useState(true);
  const voterTop = useRef(0);
  const makeRoomForScript = () =>
    scroller.current?.scrollTo({ y: voterTop.current, animated: false });
  const buttons = call.draft ? (
    <>
      {arePinned && (
        <View
          onLayout={({ nativeEvent }) =>
            setPinned(
              nativeEvent.layout.height < Math.max(96, height * PINNED_SHARE),
            )
          }
        >
          <OutcomeTiles view={view} />
        </View>
      )}
      <Row wrap spread>
        <SkipButton view={view} />
        {arePinned && <MoreOutcomes view={view} />}
        <NextButton view={view} />
      </Row>
    </>
  ) : (
    // Call is never where Next was, so a double tap cannot dial the next voter.
    <>
      {!view.refusal && <CallButton view={view} onCall={makeRoomForScript} />}
      <Row wrap spread>
        <SkipButton view={view} />
        <Button
          variant="link"
          compact
          label={t("Log a result")}
          onPress={() => editDraft(store)}
        />
      </Row>
    </>
  );
  return (
    <Screen
      {...header}
      scrollRef={scroller}
      footer={
        <>
          {alert}
          <BesideNext view={view} isCramped={!arePinned} />
          {buttons}
        </>
      }
    >
      <Column
        onLayout={({ nativeEvent: { layout } }) =>
          (voterTop.current = layout.y + layout.height)
        }
      >
        {top}
      </Column>
      <VoterCard view={view} withRedial />
      {call.draft && !arePinned && (
        <>
          <OutcomeTiles view={view} />
          <MoreOutcomes view={view} />
        </>
      )}
      {hint}
      <ScriptCard view={view} />
      {call.draft && (
        <Card>
          <SectionLabel>{t("Result")}</SectionLabel>

          <ResultDetails view={view} />
        </Card>
      )}
    </Screen>
  );
}
