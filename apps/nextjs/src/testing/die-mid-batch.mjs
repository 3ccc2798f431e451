// Preloaded into a server, this kills it once a given batch is entered in a phone queue, before the commit.
// It knows that statement by the database's answer: one JSON column, named `ordinals`.
import { EventEmitter } from "node:events";

const JSON_TYPE = 114;

let batchesLeft = Number(process.env.DIE_IN_BATCH);

EventEmitter.prototype.emit = new Proxy(EventEmitter.prototype.emit, {
  apply(emit, emitter, args) {
    /** @type {{ name: string, dataTypeID: number }[]} */
    const [column, other] = args[0] === "rowDescription" ? args[1].fields : [];
    const isBatch =
      column?.name === "ordinals" && column.dataTypeID === JSON_TYPE && !other;
    if (isBatch && --batchesLeft === 0) process.kill(process.pid, "SIGKILL");
    return Reflect.apply(emit, emitter, args);
  },
});
