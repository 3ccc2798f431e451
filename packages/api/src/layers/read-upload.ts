import { GeoFileError } from "@field/geo/files/geo-file-error";

import { refuse } from "../errors";
import type { LayerGeometry } from "../voter-index";
import { parseGeometry } from "../voter-index";

export function readUpload(file: Uint8Array): LayerGeometry {
  try {
    return parseGeometry(file);
  } catch (error) {
    throw error instanceof GeoFileError
      ? refuse("BAD_REQUEST", error.message)
      : error;
  }
}
