import { EMAIL_CODE_MINUTES } from "@field/auth";
import type { AppLanguage } from "@field/rules/platform/app-languages";
import { inLanguage, t } from "@field/rules/platform/translate";

import { logFailure, refuse } from "../../platform/errors";
import { sendMail } from "../../platform/send-mail";
import type { Services } from "../../platform/services";

/** Mails the code, or prints it in the operator's terminal where no mail server is set. */
export async function deliverCode(
  services: Services,
  email: string,
  code: string,
  language: AppLanguage,
): Promise<void> {
  if (!services.settings.SMTP_URL)
    return services.print(`Sign-in code for ${email}: ${code}`);
  try {
    const mail = await inLanguage(language, () => ({
      subject: t("{code} is your Campaign Field code", { code }),
      text: t(
        "Your sign-in code is {code}\n\nIt works once, for {minutes} minutes.\nIf you did not ask for it, ignore this message.\n",
        { code, minutes: EMAIL_CODE_MINUTES },
      ),
    }));
    await sendMail(services, email, mail);
  } catch (error) {
    logFailure(services.log, error, { service: "mail" });
    throw refuse(
      "SERVICE_UNAVAILABLE",
      /* i18n */ "The code could not be sent. Check the address and try again.",
    );
  }
}
