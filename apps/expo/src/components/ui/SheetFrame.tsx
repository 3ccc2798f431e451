// The modal under every sheet and dialog: from the bottom on a phone, centred when wide.
import type { ReactElement, ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";

import { t } from "@field/rules/platform/translate";

import { GestureRoot } from "~/platform/sheets/GestureRoot";
import { SwipeDownPanel } from "~/platform/sheets/SwipeDownPanel";
import { palette, space } from "~/styles";
import { Column } from "./Column";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";
import { useIsWide } from "./use-is-wide";
import { usePress } from "./use-press";
import { useReducedMotion } from "./use-reduced-motion";

export interface SheetFrameProps {
  title: string;
  subtitle?: string;
  onClose: () => unknown;
  children?: ReactNode;
  /** Actions pinned below the content. */
  footer?: ReactNode;
  /** `false` gives the children a fixed tall area, for a list that scrolls itself. */
  scroll?: boolean;
  /** The dialog's width on a wide screen. */
  width?: number;
}

export function SheetFrame({
  title,
  subtitle,
  onClose,
  children,
  footer,
  scroll = true,
  width = 520,
  above,
}: SheetFrameProps & { above?: ReactNode }): ReactElement {
  const isWide = useIsWide();
  const shape = isWide
    ? [styles.dialog, { width }]
    : { paddingBottom: initialWindowMetrics?.insets.bottom };
  const isStill = useReducedMotion();
  const pressBackdrop = usePress(onClose);
  const header = (
    <Row style={styles.header}>
      <Column fill gap="none" style={styles.titles}>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <IconButton
        icon="x"
        label={t("Close")}
        variant="plain"
        onPress={onClose}
      />
    </Row>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      animationType={isStill ? "none" : "fade"}
      onRequestClose={onClose}
    >
      <GestureRoot>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.backdrop, isWide && styles.centred]}
        >
          <SwipeDownPanel
            grip={header}
            isStill={isStill || isWide}
            style={[styles.panel, shape, !scroll && styles.tall]}
            onSwipeDown={onClose}
          >
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <Column fill style={styles.content}>
                {children}
              </Column>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </SwipeDownPanel>
          {/* After the panel, so that focus starts inside the sheet. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={pressBackdrop}
            style={StyleSheet.absoluteFill}
          />
        </KeyboardAvoidingView>
      </GestureRoot>
      {above}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: "flex-end",
    backgroundColor: "rgba(4,7,20,0.72)",
  },
  centred: { alignItems: "center", justifyContent: "center" },
  panel: {
    zIndex: 1,
    maxHeight: "90%",
    borderTopLeftRadius: space.lg,
    borderTopRightRadius: space.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  dialog: { borderRadius: space.lg },
  tall: { height: "90%" },
  titles: { paddingVertical: space.sm },
  header: {
    alignItems: "flex-start",
    paddingTop: 12,
    paddingLeft: 20,
    paddingRight: space.sm,
  },
  content: { gap: space.md, padding: 20, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: 20,
    paddingBottom: 20,
    paddingTop: space.sm,
  },
});
