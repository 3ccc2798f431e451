/** A phone has no browser history to keep in step. */
export const useLastingHistory: (isInnermost: boolean) => void = () =>
  undefined;
