import { Platform } from "react-native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { googleMapStyle, MAP_THEMES } from "@field/rules/platform/map-themes";

import { signInAs } from "~/testing/sign-in-as";
import type { FieldMapProps } from "./FieldMap";
import { FieldMap } from "./FieldMap";
import { NATIVE_LIMITS } from "./native/use-visible-scene";
import type { MapArea } from "./types";

const mockSystem = { scheme: "light" };
jest.mock("react-native/Libraries/Utilities/useColorScheme", () => ({
  __esModule: true,
  default: () => mockSystem.scheme,
}));
jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
const { extra } = require("expo-constants").expoConfig;
const { camera } = require("react-native-maps");

const ring = (x: number, y: number, size: number) => [
  [x, y],
  [x + size, y],
  [x + size, y + size],
  [x, y + size],
  [x, y],
];
const area = (id: string, ...coordinates: number[][][]): MapArea => ({
  id,
  label: id,
  geometry: { type: "Polygon", coordinates },
});
const town = area("town", ring(0, 0, 3), ring(1, 1, 1));
const enclave = area("enclave", ring(1, 1, 1));

function show(props: Partial<FieldMapProps> = {}) {
  const onTap = jest.fn();
  render(
    <FieldMap
      label="Map"
      bounds={[0, 0, 3, 3]}
      areas={[town, enclave]}
      onTap={onTap}
      {...props}
    />,
  );
  fireEvent(map(), "mapReady");
  return () => onTap.mock.calls.map(([{ pin, area }]) => (pin ?? area)?.id);
}
const map = () => screen.getByTestId("map");
const polygons = () =>
  screen.queryAllByTestId("polygon").map(({ props }) => props);
const press = (
  longitude: number,
  latitude: number,
  action?: string,
  event = "press",
) =>
  fireEvent(map(), event, {
    nativeEvent: { coordinate: { longitude, latitude }, action },
  });

beforeEach(() => {
  Platform.OS = "ios";
  extra.hasGoogleMapsKey = { ios: true, android: true };
  signInAs("Ada");
});

test("with no Google key, iOS shows Apple's map, and Android says why it shows none", () => {
  extra.hasGoogleMapsKey = { ios: false, android: false };
  show();
  expect(map().props.provider).toBeUndefined();

  Platform.OS = "android";
  screen.rerender(<FieldMap label="Map" bounds={[0, 0, 3, 3]} />);
  expect(screen.queryByTestId("map")).toBeNull();
  expect(screen.getByText(/built without a map/)).toBeOnTheScreen();
});

test("Android's map gets its padding only once it is ready, also after day turns to night", () => {
  Platform.OS = "android";
  const above = (bottom: number) => (
    <FieldMap label="Map" bounds={[0, 0, 3, 3]} insets={{ bottom }} />
  );
  render(above(0));
  for (const [mapAppearance, bottom] of [
    ["day", 120],
    ["night", 300],
  ] as const) {
    act(() => signInAs("Ada", { mapAppearance }));
    screen.rerender(above(bottom));
    fireEvent(map(), "mapReady");
    expect(map().props.mapPadding).toMatchObject({ bottom });
  }
});

test("a tap is reported once, for the area under the finger, and a hole belongs to its enclave", () => {
  const tapped = show();
  press(0.5, 0.5);
  press(1.5, 1.2);
  press(9, 9);
  expect(tapped()).toEqual(["town", "enclave", undefined]);
  expect(
    polygons().map(({ tappable, onPress }) => tappable ?? onPress),
  ).toEqual([undefined, undefined]);
  expect(polygons()[0].holes).toHaveLength(1);
});

test("a pin reported by both its marker and the map counts once, and wins over its area", () => {
  const tapped = show({
    pins: [
      {
        id: "door",
        at: [0.5, 0.5],
        color: "#10B981",
        symbol: "✓",
        label: "12 Oak St",
      },
    ],
  });
  fireEvent.press(screen.getByLabelText("12 Oak St"));
  press(0.5, 0.5, "marker-press");
  expect(tapped()).toEqual(["door"]);
});

test("a tap on an area's label selects the area", () => {
  const tapped = show();
  fireEvent.press(screen.getByText("enclave"));
  expect(tapped()).toEqual(["enclave"]);
});

test("a precinct can be reached inside a selected district", () => {
  const tapped = show({ selected: [area("district", ring(0, 0, 3))] });
  press(1.5, 1.2);
  expect(tapped()).toEqual(["enclave"]);
});

test("a long press previews an area without selecting it", () => {
  const onPreview = jest.fn();
  const tapped = show({ onPreview });
  press(0.5, 0.5, undefined, "longPress");
  expect(onPreview).toHaveBeenCalledWith(town);
  expect(tapped()).toEqual([]);
});

test.each([
  ["night", "light", "night"],
  ["day", "dark", "day"],
  ["auto", "dark", "night"],
  ["auto", "light", "day"],
] as const)(
  "set to %s on a %s system, Google's map has the %s style",
  (mapAppearance, scheme, theme) => {
    mockSystem.scheme = scheme;
    show({ selected: [enclave] });
    act(() => signInAs("Ada", { mapAppearance }));
    fireEvent(map(), "mapReady");
    expect(map().props).toMatchObject({
      provider: "google",
      customMapStyle: googleMapStyle(theme),
      userInterfaceStyle: theme === "night" ? "dark" : "light",
    });
    expect(polygons().at(-1).strokeColor).toBe(MAP_THEMES[theme].selected);
  },
);

test("of 5,000 areas a bounded number is drawn, only those in view, and the rest can still be tapped", () => {
  const areas = Array.from({ length: 5000 }, (_, n) =>
    area(`a${n}`, ring((n % 100) / 100, Math.floor(n / 100) / 100, 0.01)),
  );
  const tapped = show({ areas, bounds: [0, 0, 1, 0.5] });
  expect(polygons()).toHaveLength(NATIVE_LIMITS.islands);
  expect(screen.getByText("Zoom in to see everything here")).toBeTruthy();
  press(0.005, 0.005);
  expect(tapped()).toEqual(["a0"]);

  fireEvent(map(), "regionChangeComplete", {
    longitude: 0.105,
    latitude: 0.105,
    longitudeDelta: 0.02,
    latitudeDelta: 0.02,
  });
  expect(polygons()).toHaveLength(9);
  expect(screen.queryByText("Zoom in to see everything here")).toBeNull();
});

test("following tilts the camera onto the member", () => {
  show({ follow: { at: [1, 2], heading: 90 } });
  expect(camera.animateCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({
      center: { longitude: 1, latitude: 2 },
      pitch: 60,
      heading: 90,
    }),
    expect.anything(),
  );
});
