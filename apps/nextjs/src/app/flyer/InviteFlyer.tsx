// One sheet of paper, in dark ink on white so that any printer can make it.
import type { ReactNode } from "react";
import { renderSVG } from "uqr";

import type { AppLanguage } from "@field/rules/platform/app-languages";
import { inLanguage, t } from "@field/rules/platform/translate";
import { spacedCode, typedAddress } from "@field/rules/team/invite-code";

import type { FlyerContent } from "./fetch-flyer";

const STEPS = [
  /* i18n */ "Scan with your phone's camera",
  /* i18n */ "Type your name",
  /* i18n */ "Start talking to voters",
];

export function InviteFlyer({
  campaignName,
  code,
  url,
  expiresAt,
  language,
}: FlyerContent & { language: AppLanguage }): Promise<ReactNode> {
  const qrCode = `data:image/svg+xml,${encodeURIComponent(renderSVG(url, { ecc: "Q", border: 4 }))}`;
  const expiry = new Date(expiresAt).toLocaleString(`${language}-US`, {
    month: "long",
    day: "numeric",
    hour: "numeric",
    minute: "2-digit",
    timeZoneName: "short",
  });
  return inLanguage(language, () => (
    <article
      lang={language}
      className="text-page flex flex-col items-center rounded-2xl bg-white px-6 py-10 text-center sm:px-14 print:px-6 print:py-4"
    >
      <p className="font-serif text-3xl font-bold italic">
        {t("Volunteer with")}
      </p>
      <h1
        className={`mt-2 font-serif leading-tight font-bold wrap-anywhere ${campaignName.length > 20 ? "text-3xl sm:text-4xl" : "text-4xl sm:text-6xl"}`}
      >
        {campaignName}
      </h1>
      <p className="mt-3 text-xl">
        {t("No account to make. Nothing to install.")}
      </p>
      <img
        src={qrCode}
        alt={t("QR code of the invite link")}
        className="my-2 w-[3.5in] max-w-full"
      />
      <ol className="grid w-full gap-4 sm:grid-cols-3">
        {STEPS.map((step, index) => (
          <li
            key={step}
            className="flex items-center gap-3 text-lg leading-snug font-semibold sm:flex-col sm:gap-2"
          >
            <span
              aria-hidden
              className="border-page grid size-10 shrink-0 place-items-center rounded-full border-2"
            >
              {index + 1}
            </span>
            {t(step)}
          </li>
        ))}
      </ol>
      <div className="border-page/30 mt-6 w-full border-t pt-6">
        <p className="text-lg wrap-anywhere">
          {t("No camera? Go to")} <strong>{typedAddress(url)}</strong>{" "}
          {t("and join with this code:")}
        </p>
        <p className="mt-2 text-4xl font-semibold tracking-[0.15em] sm:text-6xl">
          {spacedCode(code)}
        </p>
        <p className="mt-3">{t("Good until {expiry}", { expiry })}</p>
      </div>
    </article>
  ));
}
