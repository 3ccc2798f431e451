import { z } from "zod";

type Schema = z.core.JSONSchema.JSONSchema;

const BY_FORMAT: Record<string, string> = {
  date: "1980-01-02",
  "date-time": "2030-01-02T15:00:00.000Z",
  email: "someone@example.test",
};

/** The simplest input that a schema describes, with `id` wherever it takes a UUID, optional or not. */
export function exampleInput(parser: z.ZodType, id: string): unknown {
  return example(
    z.toJSONSchema(parser, { io: "input", unrepresentable: "any" }),
    id,
  );
}

const takesId = (schema: unknown): boolean =>
  JSON.stringify(schema).includes('"format":"uuid"');

function example(schema: Schema, id: string): unknown {
  const choice = (schema.anyOf ?? schema.oneOf)?.[0];
  if (choice) return example(choice, id);
  if (schema.const !== undefined || schema.enum)
    return schema.const ?? schema.enum?.[0];
  if (schema.type === "boolean") return true;
  if (schema.type === "number" || schema.type === "integer")
    return Math.min(schema.maximum ?? 1, Math.max(schema.minimum ?? 1, 1));
  if (schema.prefixItems)
    return schema.prefixItems.map((item) => example(item as Schema, id));
  if (schema.type === "array") {
    const length = Math.max(schema.minItems ?? 0, takesId(schema) ? 1 : 0);
    return Array.from({ length }, () =>
      example((schema.items ?? {}) as Schema, id),
    );
  }
  if (schema.type === "object") {
    const fields = Object.entries(schema.properties ?? {}).filter(
      ([name, field]) =>
        schema.required?.includes(name) === true || takesId(field),
    );
    return Object.fromEntries(
      fields.map(([name, field]) => [name, example(field as Schema, id)]),
    );
  }
  return schema.format === "uuid"
    ? id
    : (BY_FORMAT[schema.format ?? ""] ?? "Example");
}
