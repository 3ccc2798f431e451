import type { ReactNode } from "react";
import type { Metadata } from "next";

import { inLanguage, t } from "@field/rules/platform/translate";

import { Article } from "../Article";
import { readersLanguage } from "../readers-language";

export const metadata: Metadata = {
  title: "Delete your Campaign Field account",
};

export default async function DeleteAccountPage(): Promise<ReactNode> {
  const language = await readersLanguage();
  return inLanguage(language, () => (
    <Article language={language} title={t("Delete your account")}>
      <p>
        {t(
          "You can delete your Campaign Field account in this browser, without the app. It takes effect at once and cannot be undone.",
        )}
      </p>
      <ol className="list-decimal space-y-2 pl-6 text-white">
        <li>
          <a href="/app/profile">{t("Open your Profile")}</a>,{" "}
          {t("and sign in if you are asked to.")}
        </li>
        <li>{t("Choose Delete my account, and confirm.")}</li>
      </ol>
      <p>
        {t(
          "If you joined with a code and never added an email, use the phone that you joined on, or ask your organizer for a return code first.",
        )}
      </p>
      <h2>{t("What is deleted")}</h2>
      <p>
        {t(
          "Your email address, your Apple or Google sign-in, your profile name and photo, and your place on every campaign. A campaign that has no other member is erased with all its data, after one more question.",
        )}
      </p>
      <h2>{t("What the campaign keeps")}</h2>
      <p>
        {t(
          "The calls, doors and signatures that you logged stay, credited to “Former member”. Your name may remain in lines already written to the campaign's activity log and notices, and in backups until whoever runs this server deletes them.",
        )}
      </p>
    </Article>
  ));
}
