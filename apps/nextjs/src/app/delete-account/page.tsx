import type { ReactNode } from "react";
import type { Metadata } from "next";

import { Article } from "../Article";

export const metadata: Metadata = {
  title: "Delete your Campaign Field account",
};

export default function DeleteAccountPage(): ReactNode {
  return (
    <Article title="Delete your account">
      <p>
        You can delete your Campaign Field account in this browser, without the
        app. It takes effect at once and cannot be undone.
      </p>
      <ol className="list-decimal space-y-2 pl-6 text-white">
        <li>
          <a href="/app/profile">Open your Profile</a>, and sign in if you are
          asked to.
        </li>
        <li>Choose Delete my account, and confirm.</li>
      </ol>
      <p>
        If you joined with a code and never added an email, use the phone that
        you joined on, or ask your organizer for a return code first.
      </p>
      <h2>What is deleted</h2>
      <p>
        Your email address, your Apple or Google sign-in, your profile name and
        photo, and your place on every campaign. A campaign that has no other
        member is erased with all its data, after one more question.
      </p>
      <h2>What the campaign keeps</h2>
      <p>
        The calls, doors and signatures that you logged stay, credited to
        “Former member”. Your name may remain in lines already written to the
        campaign's activity log and notices, and in backups until whoever runs
        this server deletes them.
      </p>
    </Article>
  );
}
