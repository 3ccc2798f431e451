import type { Option } from "~/components/ui";

/** A choice for each value that has words. */
export function optionsOf<Value extends string>(
  words: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(words) as Value[]).map((value) => ({
    value,
    label: words[value],
  }));
}
