// Preloaded into a server, this kills it at an exact step of filling a phone queue, inside that step's transaction.
// A batch has two steps, taking its voters and entering them, and the database answers each with their ordinals alone.
import { EventEmitter } from "node:events";

let stepsLeft = Number(process.env.DIE_AT_STEP);

EventEmitter.prototype.emit = new Proxy(EventEmitter.prototype.emit, {
  apply(emit, emitter, args) {
    /** @type {{ name: string }[]} */
    const columns = args[0] === "rowDescription" ? args[1].fields : [];
    const isStep = columns.length === 1 && columns[0]?.name === "ordinals";
    if (isStep && --stepsLeft === 0) process.kill(process.pid, "SIGKILL");
    return Reflect.apply(emit, emitter, args);
  },
});
