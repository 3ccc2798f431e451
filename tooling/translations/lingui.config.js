import { formatter } from "@lingui/format-json";

import {
  CATALOGS,
  findMessages,
  languages,
  translatedFiles,
} from "./find-messages.js";

export default {
  locales: languages,
  catalogs: [{ path: `${CATALOGS}/{locale}`, include: translatedFiles }],
  format: formatter({ style: "minimal" }),
  orderBy: "messageId",
  extractors: [
    {
      match: () => true,
      extract(file, code, onMessage) {
        for (const id of findMessages(file, code))
          onMessage({ id, origin: [file, 1] });
      },
    },
  ],
};
