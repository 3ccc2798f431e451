import { OpenAPIGenerator } from "@orpc/openapi";
import type { ConditionalSchemaConverter } from "@orpc/openapi";
import type { AnyRouter } from "@orpc/server";
import { ZodToJsonSchemaConverter } from "@orpc/zod/zod4";
import { z } from "zod";

import { hasRestPath } from "./serve-rest";

/** A procedure that returns nothing sends a file, or else `{}`. */
const voidConverter: ConditionalSchemaConverter = {
  condition: (schema) => schema instanceof z.ZodVoid,
  convert: (schema) => {
    const file = (schema as z.ZodVoid).meta();
    return [true, file ? { type: "string", ...file } : { type: "object" }];
  },
};

export const openApiDocument = (
  restRouter: AnyRouter,
  publicUrl: string,
): Promise<object> =>
  new OpenAPIGenerator({
    schemaConverters: [voidConverter, new ZodToJsonSchemaConverter()],
  }).generate(restRouter, {
    filter: hasRestPath,
    info: { title: "Campaign Field", version: "1" },
    servers: [{ url: publicUrl }],
    security: [{ bearer: [] }],
    components: {
      securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
    },
  });
