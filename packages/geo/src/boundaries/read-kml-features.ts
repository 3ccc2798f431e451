import { kml } from "@tmcw/togeojson";
import { DOMParser, onErrorStopParsing } from "@xmldom/xmldom";

import { GeoFileError } from "../files/geo-file-error";
import type { RawFeature } from "./to-boundaries";

const STYLE_FIELD = /^(style|stroke|fill|icon|label-|visibility|description)/;
const TWO_CELL_ROW =
  /<t[dh][^<>]*>([^<]*)<\/t[dh]>\s*<td[^<>]*>([^<]*)<\/td>/gi;

export function readKmlFeatures(text: string): RawFeature[] {
  try {
    const parser = new DOMParser({ onError: onErrorStopParsing });
    const { features } = kml(parser.parseFromString(text, "text/xml"));
    return features.map(({ geometry, properties }) => ({
      geometry,
      properties: Object.fromEntries([
        ...Object.entries(properties ?? {}).filter(
          ([name]) => !STYLE_FIELD.test(name),
        ),
        ...tableFields(properties?.description),
      ]),
    }));
  } catch {
    throw new GeoFileError(
      "This KML file is not valid XML; it may have been cut short. Download it again and retry.",
    );
  }
}

/** ArcGIS writes a shape's attributes as an HTML table in its description. */
function tableFields(description: unknown): [string, string][] {
  const html =
    typeof description === "string"
      ? description
      : (description as { value?: string } | undefined)?.value;
  return [...(html ?? "").matchAll(TWO_CELL_ROW)].map((row) => [
    row[1]!.trim(),
    row[2]!.replace("&lt;Null&gt;", "").replaceAll("&amp;", "&"),
  ]);
}
