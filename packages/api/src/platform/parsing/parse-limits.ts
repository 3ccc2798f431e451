/** What reading any one input may cost. A format's own limits refuse most bad files long before these do. */
export const PARSE_LIMITS = {
  /** All the memory of a worker process. The largest files that formats allow take nearly 2 GB. */
  memoryBytes: 3 * 2 ** 30,
  seconds: 300,
  /** So that one long workbook does not hold up a map's layers. */
  workers: 2,
  /** Edges that drawn shapes may test: this many for each point, which no outline nears, and a quarter second's more. */
  edgesPerPoint: 32,
  spareEdges: 50e6,
};

export const TOO_SLOW = `This file takes over ${PARSE_LIMITS.seconds / 60} minutes to read. Split it, or export only what you need.`;
export const TOO_MUCH_MEMORY = `This file takes over ${PARSE_LIMITS.memoryBytes / 2 ** 30} GB of memory to read. Split it, or export only what you need.`;
