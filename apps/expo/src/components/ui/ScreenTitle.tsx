// A screen's serif title, with one of its words in italics.
import type { ReactElement } from "react";
import { Text as NativeText } from "react-native";

import { activeLanguage } from "@field/rules/platform/translate";

import { typeface } from "~/styles";
import { Text } from "./Text";

/** `emphasis` is a word of the English title. In a translation, the last word takes its place. */
function stressedWord(title: string, emphasis?: string): string | undefined {
  return emphasis && activeLanguage() !== "en"
    ? title.split(" ").at(-1)
    : emphasis;
}

export function ScreenTitle({
  title,
  emphasis,
}: {
  title: string;
  emphasis?: string;
}): ReactElement {
  const word = stressedWord(title, emphasis);
  const start = word ? title.lastIndexOf(word) : -1;
  return (
    <Text variant="title" level={1}>
      {word && start >= 0 ? (
        <>
          {title.slice(0, start)}
          <NativeText style={typeface.displayItalic}>{word}</NativeText>
          {title.slice(start + word.length)}
        </>
      ) : (
        title
      )}
    </Text>
  );
}
