import type { ComponentType, ReactElement, Ref } from "react";
import { lazy, Suspense } from "react";
import type { ScrollViewProps } from "react-native";
import type {
  LegendListProps,
  LegendListRef,
} from "@legendapp/list/react-native";

const LoadedList = lazy(async () => ({
  default: (await import("@legendapp/list/react-native")).LegendList,
}));

/** Legend List, loaded on first use. Several routes need it, so a static import would add it to every route. */
export function LongList<Item>(
  props: LegendListProps<Item> &
    Pick<ScrollViewProps, "keyboardShouldPersistTaps"> & {
      ref?: Ref<LegendListRef>;
    },
): ReactElement {
  const List = LoadedList as ComponentType<LegendListProps<Item>>;
  return (
    <Suspense>
      <List {...props} />
    </Suspense>
  );
}
