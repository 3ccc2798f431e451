import { downloadTurf, forgetTurf, keptTurfIds } from "./kept-turfs";

const FRESH_MS = 10 * 60_000;

interface AssignedTurf {
  id: string;
  done: number;
  attempted?: number;
  total: number;
}

const downloads = new Map<string, { progress: string; at: number }>();

/** Makes the device hold exactly the assigned turfs, so that each opens offline even if it was never opened before. */
export async function keepAssignedTurfs(
  assigned: AssignedTurf[],
): Promise<void> {
  const kept = keptTurfIds();
  for (const id of kept)
    if (!assigned.some((turf) => turf.id === id)) forgetTurf(id);

  for (const { id, done, attempted, total } of assigned) {
    const progress = `${done}/${attempted}/${total}`;
    const last = downloads.get(id);
    const isFresh =
      last?.progress === progress && Date.now() - last.at < FRESH_MS;
    if (isFresh && kept.includes(id)) continue;
    await downloadTurf(id);
    downloads.set(id, { progress, at: Date.now() });
  }
}
