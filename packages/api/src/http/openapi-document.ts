import { OpenAPIGenerator } from "@orpc/openapi";
import { ZodToJsonSchemaConverter } from "@orpc/zod/zod4";

import { perServer } from "../services";
import { restRouter } from "./serve-rest";

export const openApiDocument = perServer(({ settings }) =>
  new OpenAPIGenerator({
    schemaConverters: [new ZodToJsonSchemaConverter()],
  }).generate(restRouter, {
    info: { title: "Campaign Field", version: "1" },
    servers: [{ url: settings.PUBLIC_URL }],
    security: [{ bearer: [] }],
    components: {
      securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
    },
  }),
);
