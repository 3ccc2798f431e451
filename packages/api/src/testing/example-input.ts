import { z } from "zod";

type Schema = z.core.JSONSchema.JSONSchema;

const BY_FORMAT: Record<string, string> = {
  date: "1980-01-02",
  "date-time": "2030-01-02T15:00:00.000Z",
  email: "someone@example.test",
};

/** The simplest input that a schema describes, with `id` wherever it requires a UUID, and with `optionalIds` wherever it takes one. */
export function exampleInput(
  parser: z.ZodType,
  id: string,
  optionalIds: boolean,
): unknown {
  const isWanted = (schema: unknown): boolean =>
    optionalIds && JSON.stringify(schema).includes('"format":"uuid"');

  function example(schema: Schema): unknown {
    const choice = (schema.anyOf ?? schema.oneOf)?.[0];
    if (choice) return example(choice);
    if (schema.const !== undefined || schema.enum)
      return schema.const ?? schema.enum?.[0];
    if (schema.type === "boolean") return true;
    if (schema.type === "number" || schema.type === "integer")
      return Math.min(schema.maximum ?? 1, Math.max(schema.minimum ?? 1, 1));
    if (schema.prefixItems)
      return (schema.prefixItems as Schema[]).map(example);
    if (schema.type === "array") {
      const length = Math.max(schema.minItems ?? 0, isWanted(schema) ? 1 : 0);
      return Array.from({ length }, () =>
        example((schema.items ?? {}) as Schema),
      );
    }
    if (schema.type === "object") {
      const fields = Object.entries(schema.properties ?? {}).filter(
        ([name, field]) =>
          schema.required?.includes(name) === true || isWanted(field),
      );
      return Object.fromEntries(
        fields.map(([name, field]) => [name, example(field as Schema)]),
      );
    }
    return schema.format === "uuid"
      ? id
      : (BY_FORMAT[schema.format ?? ""] ?? "Example");
  }

  return example(
    z.toJSONSchema(parser, { io: "input", unrepresentable: "any" }),
  );
}
