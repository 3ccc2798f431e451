import "expo-router/entry";
// A new volunteer's screens ship with the first download, which saves a round trip for each.
import "~/app/_layout";
import "~/app/(member)/_layout";
import "~/app/(member)/(tabs)/_layout";
import "~/app/(member)/(tabs)/index";
import "~/app/join";
import "~/app/welcome";

import { checkNotices } from "~/features/team/notices/check-notices";
import { defineBackgroundCheck } from "~/platform/notifications";
import { loadSharedChunkOnDemand } from "~/platform/shared-chunk";

loadSharedChunkOnDemand();

// Here, because the system starts a background task without loading any route.
defineBackgroundCheck(checkNotices);
