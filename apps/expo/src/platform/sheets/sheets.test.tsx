import { act, render } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import { Sheet, Text } from "~/components/ui";
import { GestureRoot } from "./GestureRoot";
import { draggedHeight } from "./sheet-motion";
import { SlidingDrawer } from "./SlidingDrawer";

const drag = (testId: string, translationY: number, state: State = State.END) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY },
      { state, translationY },
    ]),
  );

test("a swipe opens or shuts the drawer, and a nudge or an interrupted drag does neither", async () => {
  const onSwipe = jest.fn();
  render(
    <GestureRoot>
      <SlidingDrawer
        grip={<Text>Totals</Text>}
        height={0}
        fullHeight={400}
        duration={0}
        onSwipe={onSwipe}
      >
        <Text>Details</Text>
      </SlidingDrawer>
    </GestureRoot>,
  );
  for (const distance of [-120, 20, 120]) await drag("drawer-drag", distance);
  await drag("drawer-drag", -120, State.CANCELLED);
  expect(onSwipe.mock.calls).toEqual([[true], [false]]);
});

test("the drawer follows the finger no further than shut or fully open", () => {
  expect(
    [-900, -50, 900].map((distance) => draggedHeight(100, 400, distance)),
  ).toEqual([400, 150, 0]);
});

test("only a swipe down closes a sheet", async () => {
  const onClose = jest.fn();
  render(<Sheet title="12 Oak St" onClose={onClose} />);
  for (const distance of [-120, 20]) await drag("sheet-drag", distance);
  expect(onClose).not.toHaveBeenCalled();
  await drag("sheet-drag", 120);
  expect(onClose).toHaveBeenCalledTimes(1);
});
