import type { ReactElement } from "react";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { router } from "expo-router";

import { t } from "@field/rules/platform/translate";
import { givenName } from "@field/rules/team/given-name";
import { initials } from "@field/rules/team/initials";

import { loadedApart } from "~/components/loaded-apart";
import { Avatar, Screen, Touchable, TwoPane } from "~/components/ui";
import { MyFollowUps } from "~/features/contacts/follow-ups";
import { useResumeInterruptedCall } from "~/features/phone/calling";
import { InAppBrowserNotice } from "~/features/team/auth";
import { NoticeList } from "~/features/team/notices";
import { ComingBack } from "~/features/team/shifts";
import { useMember } from "~/lib/session";
import { enableNotifications } from "~/platform/notifications";
import { corner, TOUCH_SIZE } from "~/styles";
import { LazyMorningReport } from "../morning";
import { AddEmailOffer } from "./AddEmailOffer";
import { AssignmentList } from "./AssignmentList";
import { Shortcuts } from "./Shortcuts";

const SetupChecklist = loadedApart(
  async () => (await import("./SetupChecklist")).SetupChecklist,
);

export function HomeScreen(): ReactElement {
  const { displayName, campaignName, photoUrl, role } = useMember();
  const firstName = givenName(displayName);
  // Asked here, so that the prompt never interrupts joining.
  useEffect(() => void enableNotifications(), []);
  useResumeInterruptedCall();
  const ownWork = (
    <>
      <AssignmentList />
      <MyFollowUps />
      <ComingBack on="home" />
    </>
  );
  return (
    <Screen
      title={t("Hello, {firstName}", { firstName })}
      emphasis={firstName}
      subtitle={campaignName}
      width="wide"
      actions={
        <Touchable
          aria-label={t("{displayName}, your account", {
            displayName: initials(displayName),
          })}
          onPress={() => router.navigate("/profile")}
          style={styles.avatar}
        >
          <Avatar name={displayName} photoUrl={photoUrl} size={TOUCH_SIZE} />
        </Touchable>
      }
    >
      <InAppBrowserNotice reason="session" />
      <AddEmailOffer />
      <TwoPane
        rightWidth={360}
        left={
          role === "admin" ? (
            <>
              <SetupChecklist />
              <LazyMorningReport />
            </>
          ) : (
            ownWork
          )
        }
        right={
          <>
            <NoticeList />
            {role === "admin" && ownWork}
            <Shortcuts />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ avatar: { borderRadius: corner.pill } });
