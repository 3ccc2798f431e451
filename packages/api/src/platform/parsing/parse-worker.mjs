// Lets a worker run from source, as in tests. The built server has run-parser.ts bundled under this name.
import { register } from "tsx/esm/api";

register();

await import("./run-parser");
