import { signInAs } from "~/testing/sign-in-as";
import { fetchWeather, weatherClient } from "./fetch-weather";

const hour = (fromNow: number, temperature: unknown) => ({
  startTime: new Date(Date.now() + (fromNow - 0.5) * 3_600_000).toISOString(),
  endTime: new Date(Date.now() + (fromNow + 0.5) * 3_600_000).toISOString(),
  isDaytime: true,
  shortForecast: "Sunny",
  temperatureUnit: "F",
  temperature,
});

let services = 0;

/** Answers below the real client, at an address of its own so that no test sees another's cache. */
function standIn(periods: unknown[], forecastHourly?: string | null) {
  const base = `https://weather${services++}.example.test`;
  const seen: { path: string; headers: object }[] = [];
  weatherClient.defaults.adapter = async (config) => {
    seen.push({
      path: config.url!.replace(base, ""),
      headers: config.headers.toJSON(),
    });
    const properties = {
      forecastHourly:
        forecastHourly === undefined ? `${base}/hourly` : forecastHourly,
      periods,
    };
    return {
      status: 200,
      statusText: "",
      headers: {},
      config,
      data: { properties },
    };
  };
  return { seen, ask: () => fetchWeather(base, [-87.05123, 30.60456]) };
}

test("it gives the present hour for a rounded point, names the app, sends no token, and looks the point up once", async () => {
  signInAs("ada");
  const { ask, seen } = standIn([hour(-1, 50), hour(0, 63), hour(1, 70)]);
  expect(await ask()).toEqual({
    fahrenheit: 63,
    condition: "Sunny",
    isDaytime: true,
  });
  await ask();
  expect(seen.map(({ path }) => path)).toEqual([
    "/points/30.6,-87.05",
    "/hourly",
    "/hourly",
  ]);
  expect(seen[0]!.headers).toHaveProperty(
    "User-Agent",
    expect.stringContaining("Campaign Field"),
  );
  expect(JSON.stringify(seen)).not.toContain("ada-token");
});

test("a temperature given as a quantity in Celsius is converted", async () => {
  const { ask } = standIn([hour(0, { value: 20, unitCode: "wmoUnit:degC" })]);
  expect((await ask()).fahrenheit).toBe(68);
});

test.each([
  ["no periods", []],
  ["only past periods", [hour(-2, 50)]],
  ["a null temperature", [hour(0, { value: null, unitCode: "wmoUnit:degC" })]],
])("%s gives no weather", async (_, periods) => {
  await expect(standIn(periods).ask()).rejects.toThrow(
    "no forecast for this hour",
  );
});

test.each([null, "https://elsewhere.example.test/hourly"])(
  "a forecast address of %s is not followed",
  async (address) => {
    const { ask, seen } = standIn([hour(0, 63)], address);
    await expect(ask()).rejects.toThrow("no forecast for this place");
    expect(seen).toHaveLength(1);
  },
);
