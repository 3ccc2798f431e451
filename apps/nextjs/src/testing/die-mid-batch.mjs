// Preloaded into a server, this kills it once a given batch is entered in a phone queue, before the commit.
// It knows that statement by the database's answer: the columns that it names.
import { EventEmitter } from "node:events";

const COLUMNS = "timeZone,language,ordinals";

let batchesLeft = Number(process.env.DIE_IN_BATCH);

EventEmitter.prototype.emit = new Proxy(EventEmitter.prototype.emit, {
  apply(emit, emitter, args) {
    /** @type {{ name: string }[]} */
    const fields = args[0] === "rowDescription" ? args[1].fields : [];
    const isBatch = fields.map(({ name }) => name).join() === COLUMNS;
    if (isBatch && --batchesLeft === 0) process.kill(process.pid, "SIGKILL");
    return Reflect.apply(emit, emitter, args);
  },
});
