// The frame of every screen: safe areas, header, scrolling, the keyboard and a pinned footer.
import type { ReactElement, ReactNode, Ref } from "react";
import { useState } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { LinearGradient } from "expo-linear-gradient";
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { palette, space } from "~/styles";
import type { ButtonProps } from "./Button";
import { Button } from "./Button";
import type { ScreenHeaderProps } from "./ScreenHeader";
import { ScreenHeader } from "./ScreenHeader";
import { useIsWide } from "./use-is-wide";

const MAX_WIDTHS = { narrow: 480, regular: 760, wide: 1240, full: undefined };

interface ScreenProps extends ScreenHeaderProps {
  children?: ReactNode;
  /** Within thumb reach on a phone, and beside the title on a wide screen. */
  mainAction?: ButtonProps | false;
  /** Pinned below the content at every width, as a form's last step is. */
  footer?: ReactNode;
  /** For a title that may be long, such as a name that users chose. */
  compactOnPhone?: boolean;
  /** `false` gives the children the remaining height, for maps, long lists and panes. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Holds the page still while a finger draws on it. In a browser, `touch-action` does that. */
  isHeldStill?: boolean;
  /** `full` also drops the padding around the children. */
  width?: keyof typeof MAX_WIDTHS;
  gradient?: boolean;
  /** Over another screen, which stays the page's main landmark. */
  inModal?: boolean;
}

export function Screen({
  children,
  mainAction,
  footer,
  compactOnPhone,
  scroll = true,
  scrollRef,
  isHeldStill,
  width = "regular",
  gradient,
  inModal,
  ...heading
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [height, setHeight] = useState(frame.height);
  const isWide = useIsWide();
  const padding = isWide ? space.xl : space.md;
  const mainButton = mainAction && <Button {...mainAction} compact={isWide} />;
  const header = { compact: compactOnPhone && !isWide, ...heading };
  if (isWide && mainButton)
    header.actions = (
      <>
        {heading.actions}
        {mainButton}
      </>
    );
  const pinned = !isWide && mainButton ? mainButton : footer;
  const column = [styles.column, { maxWidth: MAX_WIDTHS[width] }];
  const hasHeader = Boolean(header.title ?? header.back ?? header.actions);
  const body =
    width === "full" ? (
      <>
        {hasHeader && (
          <View style={styles.fullHeader}>
            <ScreenHeader {...header} />
          </View>
        )}
        {children}
      </>
    ) : (
      <View
        style={[column, styles.content, !scroll && styles.fill, { padding }]}
      >
        <ScreenHeader {...header} />
        {children}
      </View>
    );
  return (
    <View
      role={inModal ? undefined : "main"}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[
        styles.page,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {gradient && (
        <LinearGradient
          colors={[palette.page, palette.card]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {/* The offset is whatever a layout has put above this screen. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={frame.height - height}
        style={styles.fill}
      >
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            scrollEnabled={!isHeldStill || Platform.OS === "web"}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.grow}
          >
            {body}
          </ScrollView>
        ) : (
          body
        )}
        {pinned ? (
          <View style={!gradient && styles.footerLine}>
            <View
              style={[column, styles.footer, { paddingHorizontal: padding }]}
            >
              <View
                style={[
                  styles.footerItems,
                  isWide && width === "wide" && styles.cornered,
                ]}
              >
                {pinned}
              </View>
            </View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: "100%", alignSelf: "center" },
  content: { flexGrow: 1, gap: space.md },
  fullHeader: { paddingHorizontal: space.md, paddingVertical: 12 },
  footer: { paddingVertical: 12 },
  footerItems: { gap: space.sm },
  cornered: { width: 360, alignSelf: "flex-end" },
  footerLine: { borderTopWidth: 1, borderColor: palette.lineFaint },
});
