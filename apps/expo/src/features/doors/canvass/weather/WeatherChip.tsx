// The temperature and sky over the turf. It is absent while the service is slow or refuses.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";

import type { LngLat } from "@field/rules/platform/bounds";

import type { IconName } from "~/components/ui";
import { Icon, Row, Text } from "~/components/ui";
import { errorStatus } from "~/lib/api";
import { MapPanel } from "~/platform/map";
import { fetchWeather } from "./fetch-weather";

const REFRESH_MS = 15 * 60_000;

const ICONS: [RegExp, IconName][] = [
  [/thunder/i, "cloud-lightning"],
  [/snow|sleet|ice/i, "cloud-snow"],
  [/rain|shower|drizzle/i, "cloud-rain"],
  [/cloud|fog|haze|smoke/i, "cloud"],
];

export function WeatherChip({
  baseUrl,
  at,
}: {
  baseUrl: string;
  at: LngLat;
}): ReactElement | null {
  const { data, isSuccess } = useQuery({
    queryKey: ["weather", baseUrl, at],
    queryFn: () => fetchWeather(baseUrl, at),
    staleTime: REFRESH_MS,
    refetchInterval: REFRESH_MS,
    retry: (failures, error) => failures < 1 && errorStatus(error) !== 404,
  });
  if (!isSuccess) return null;
  const icon =
    ICONS.find(([words]) => words.test(data.condition))?.[1] ??
    (data.isDaytime ? "sun" : "moon");
  return (
    <MapPanel testID="weather">
      <Row>
        <Icon name={icon} size={16} />
        <Text variant="smallStrong" style={{ flexShrink: 1 }}>
          {data.fahrenheit}°F · {data.condition}
        </Text>
      </Row>
    </MapPanel>
  );
}
