import "expo-router/entry";

import { checkNotices } from "~/features/notices/check-notices";
import { defineBackgroundCheck } from "~/platform/notifications";

// Here, because the system starts a background task without loading any route.
defineBackgroundCheck(checkNotices);
