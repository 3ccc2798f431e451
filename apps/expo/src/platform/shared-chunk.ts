/** An installed app is one bundle. */
export const loadSharedChunkOnDemand = (): void => undefined;
