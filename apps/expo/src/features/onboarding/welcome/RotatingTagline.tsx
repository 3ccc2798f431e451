// "Made for …", turning through the app's four activities.
import type { ReactElement } from "react";
import { useEffect, useState } from "react";
import { Animated, Easing, Platform, StyleSheet, View } from "react-native";

import { t } from "@field/rules/platform/translate";

import { Text, useReducedMotion } from "~/components/ui";
import { typeface } from "~/styles";

const ACTIVITIES = [
  /* i18n */ "canvassing",
  /* i18n */ "phone banking",
  /* i18n */ "fundraising",
  /* i18n */ "campaigning",
];
const TURN_MS = 2400;

export function RotatingTagline(): ReactElement {
  const isStill = useReducedMotion();
  const [turn, setTurn] = useState(0);
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isStill) return;
    const fade = (toValue: number, duration: number) =>
      Animated.timing(opacity, {
        toValue,
        duration,
        easing: Easing.out(Easing.quad),
        useNativeDriver: Platform.OS !== "web",
      });
    const timer = setInterval(() => {
      fade(0, 150).start(() => {
        setTurn((count) => count + 1);
        fade(1, 400).start();
      });
    }, TURN_MS);
    return () => clearInterval(timer);
  }, [isStill, opacity]);

  const activities = ACTIVITIES.map((activity) => t(activity));
  const all = `${activities.join(", ")}.`;
  return (
    <View
      accessible
      role="heading"
      aria-level={1}
      aria-label={t("Made for {all}", { all })}
    >
      <Text allowFontScaling={false} variant="title" style={styles.line}>
        {t("Made for")}
      </Text>
      <Animated.View style={{ opacity }}>
        <Text
          allowFontScaling={false}
          variant="title"
          style={[styles.line, typeface.displayItalic]}
        >
          {isStill ? all : `${activities[turn % activities.length]}.`}
        </Text>
      </Animated.View>
    </View>
  );
}

// Already more than twice the body size; scaled further, its words would break in the middle.
const styles = StyleSheet.create({ line: { fontSize: 40, lineHeight: 48 } });
