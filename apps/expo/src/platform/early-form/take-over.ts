// An installed app has its code already, so no form is shown ahead of it.
export const useEarlyForm = (_onTyped: (text: string) => void): void =>
  undefined;

export const dropEarlyForm = (): void => undefined;

export const formShownAt = Date.now;
