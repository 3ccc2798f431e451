type Listener<Facts extends unknown[], Answer> = (
  ...facts: Facts
) => Promise<Answer>;

export interface DomainEvent<Facts extends unknown[], Answer> {
  listen(...listeners: Listener<Facts, Answer>[]): void;
  /** Runs the listeners one after another, so that they can share the caller's transaction. */
  announce(...facts: Facts): Promise<Answer[]>;
}

/** How a domain tells those above it, which it may not import. They all listen in `register.ts`. */
export function domainEvent<
  Facts extends unknown[],
  Answer = unknown,
>(): DomainEvent<Facts, Answer> {
  const listeners: Listener<Facts, Answer>[] = [];
  return {
    listen: (...added) => void listeners.push(...added),
    async announce(...facts) {
      const answers: Answer[] = [];
      for (const listener of listeners) answers.push(await listener(...facts));
      return answers;
    },
  };
}
