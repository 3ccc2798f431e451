import { OpenAPIGenerator } from "@orpc/openapi";
import type { ConditionalSchemaConverter } from "@orpc/openapi";
import { ZodToJsonSchemaConverter } from "@orpc/zod/zod4";
import { z } from "zod";

import { perServer } from "../services";
import { restRouter } from "./serve-rest";

/** A procedure that returns nothing sends a file, or else `{}`. */
const voidConverter: ConditionalSchemaConverter = {
  condition: (schema) => schema instanceof z.ZodVoid,
  convert: (schema) => {
    const file = (schema as z.ZodVoid).meta();
    return [true, file ? { type: "string", ...file } : { type: "object" }];
  },
};

export const openApiDocument = perServer(({ settings }) =>
  new OpenAPIGenerator({
    schemaConverters: [voidConverter, new ZodToJsonSchemaConverter()],
  }).generate(restRouter, {
    info: { title: "Campaign Field", version: "1" },
    servers: [{ url: settings.PUBLIC_URL }],
    security: [{ bearer: [] }],
    components: {
      securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
    },
  }),
);
