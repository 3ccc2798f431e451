import { useState } from "react";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { Button } from "./Button";
import { IconButton } from "./IconButton";

let now = 0;

function tap(name: string, { afterMs = 5000, pageX = 100 } = {}) {
  now += afterMs;
  fireEvent.press(screen.getByRole("button", { name }), {
    nativeEvent: { timestamp: now, pageX, pageY: 600 },
  });
}

function Swapping({ onSecond }: { onSecond: () => void }) {
  const [isSwapped, setSwapped] = useState(false);
  return isSwapped ? (
    <IconButton icon="trash" label="Second" onPress={onSecond} />
  ) : (
    <Button label="First" onPress={() => setSwapped(true)} />
  );
}

test("a double tap does not press what its first half put under the finger", () => {
  const onSecond = jest.fn();
  render(<Swapping onSecond={onSecond} />);
  tap("First");
  tap("Second", { afterMs: 150 });
  expect(onSecond).not.toHaveBeenCalled();
  tap("Second", { afterMs: 400 });
  expect(onSecond).toHaveBeenCalledTimes(1);
});

test("a quick tap somewhere else counts", () => {
  const onSecond = jest.fn();
  render(<Swapping onSecond={onSecond} />);
  tap("First");
  tap("Second", { afterMs: 150, pageX: 160 });
  expect(onSecond).toHaveBeenCalledTimes(1);
});

test("a double tap presses a button once, and an icon such as zoom twice", () => {
  const [skip, zoom] = [jest.fn(), jest.fn()];
  render(
    <>
      <Button label="Skip" onPress={skip} />
      <IconButton icon="plus" label="Zoom in" onPress={zoom} />
    </>,
  );
  for (const name of ["Skip", "Zoom in"]) {
    tap(name);
    tap(name, { afterMs: 150 });
  }
  expect(skip).toHaveBeenCalledTimes(1);
  expect(zoom).toHaveBeenCalledTimes(2);
});
