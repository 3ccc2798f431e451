export interface Aliases {
  /** What a model gets in place of a turf's or member's name. */
  hide: (name: string) => string;
  /** Puts the names back into what the model wrote. */
  reveal: (text: string) => string;
}

export function newAliases(): Aliases {
  const names: string[] = [];
  return {
    hide: (name) => `[name ${names.indexOf(name) + 1 || names.push(name)}]`,
    reveal: (text) =>
      text.replace(
        /\[name (\d+)\]/gi,
        (alias, number: string) => names[Number(number) - 1] ?? alias,
      ),
  };
}
