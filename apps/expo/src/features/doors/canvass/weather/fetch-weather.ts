import { Platform } from "react-native";
import axios from "axios";

import type { LngLat } from "@field/rules/platform/bounds";
import { DAY_MS } from "@field/rules/platform/durations";

import { useSession } from "~/lib/session";

export interface Weather {
  fahrenheit: number;
  condition: string;
  isDaytime: boolean;
}

interface Period {
  startTime: string;
  endTime: string;
  isDaytime: boolean;
  shortForecast: string;
  temperature: number | { value: number | null; unitCode: string } | null;
  temperatureUnit?: string;
}

/** Apart from the app's own client, so that the bearer token never goes to the weather service. */
export const weatherClient = axios.create({ timeout: 5000 });

const forecastUrls = new Map<string, { url: string; at: number }>();

async function properties<Properties>(url: string): Promise<Properties> {
  // The service requires a contact from apps, and fails a browser's preflight that names one.
  const headers =
    Platform.OS === "web"
      ? {}
      : { "User-Agent": `Campaign Field (${useSession.getState().server})` };
  const { data } = await weatherClient.get<{ properties: Properties }>(url, {
    headers,
  });
  return data.properties;
}

/** The National Weather Service's forecast for this hour, to the nearest kilometre. It rejects whenever there is none to show. */
export async function fetchWeather(
  baseUrl: string,
  [lng, lat]: LngLat,
): Promise<Weather> {
  const point = `${baseUrl}/points/${Number(lat.toFixed(2))},${Number(lng.toFixed(2))}`;
  let known = forecastUrls.get(point);
  if (!known || Date.now() - known.at > DAY_MS) {
    const { forecastHourly } = await properties<{
      forecastHourly: string | null;
    }>(point);
    if (!forecastHourly?.startsWith(`${baseUrl}/`))
      throw new Error("There is no forecast for this place.");
    known = { url: forecastHourly, at: Date.now() };
  }
  // Grid numbers shift, so an address that fails is looked up again.
  forecastUrls.delete(point);
  const { periods } = await properties<{ periods: Period[] }>(known.url);
  forecastUrls.set(point, known);

  const now = Date.now();
  const period = periods.find(
    ({ startTime, endTime }) =>
      Date.parse(startTime) <= now && now < Date.parse(endTime),
  );
  const fahrenheit = period && fahrenheitOf(period);
  if (!period || fahrenheit === undefined)
    throw new Error("There is no forecast for this hour.");
  return {
    fahrenheit,
    condition: String(period.shortForecast),
    isDaytime: period.isDaytime,
  };
}

function fahrenheitOf({
  temperature,
  temperatureUnit,
}: Period): number | undefined {
  const [value, unit] =
    typeof temperature === "number"
      ? [temperature, temperatureUnit]
      : [temperature?.value, temperature?.unitCode];
  if (typeof value !== "number") return undefined;
  return Math.round(unit?.endsWith("C") ? (value * 9) / 5 + 32 : value);
}
