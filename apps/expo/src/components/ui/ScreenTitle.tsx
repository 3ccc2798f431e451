// A screen's serif title, with one of its words in italics.
import type { ReactElement } from "react";
import { Text as NativeText } from "react-native";

import { typeface } from "~/styles";
import { Text } from "./Text";

export function ScreenTitle({
  title,
  emphasis,
}: {
  title: string;
  emphasis?: string;
}): ReactElement {
  const start = emphasis ? title.lastIndexOf(emphasis) : -1;
  return (
    <Text variant="title" level={1}>
      {emphasis && start >= 0 ? (
        <>
          {title.slice(0, start)}
          <NativeText style={typeface.displayItalic}>{emphasis}</NativeText>
          {title.slice(start + emphasis.length)}
        </>
      ) : (
        title
      )}
    </Text>
  );
}
