import { afterEach } from "vitest";

import { resetSharedClock } from "./test-server";

afterEach(resetSharedClock);
