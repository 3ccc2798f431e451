import { settingsRegistry } from "./registry";

/** The text of `.env.example`: every setting, commented out, with its default. */
export function exampleFile(): string {
  const defaults: Record<string, unknown> = settingsRegistry.parse({});
  const entries = Object.entries(settingsRegistry.shape).map(
    ([name, { description }]) => {
      const value = defaults[name] as string | number | string[] | undefined;
      return `# ${description}\n# ${name}=${String(value ?? "")}\n`;
    },
  );
  return [
    "# Copy to .env and uncomment what you need. Made from packages/env/src/registry.ts.\n",
    ...entries,
  ].join("\n");
}
