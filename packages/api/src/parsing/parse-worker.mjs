// Lets a worker thread run from source, as in tests. The built server has run-parser.ts bundled under this name.
import { register } from "tsx/esm/api";

register();

export default (await import("./run-parser")).default;
