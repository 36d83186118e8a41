import type { Provider } from '@stillpond/contract/records/provider';

const GUIDELINES_MARKDOWN = `This is a place to ask about practice and to say how it is going, easy or hard. A few agreements keep it safe for everyone.

- **Speak from your own experience.** Share what you noticed, and offer advice only when someone asks. Leave diagnosis and medication to professionals.
- **Be kind.** There is no place here for abuse, harassment, hate, sexual content, spam or selling.
- **Keep it private.** You do not need your real name. Please do not name other people, or repeat elsewhere what you read here.
- **Take care with painful detail.** It is fine to say that you are struggling. Please leave out descriptions of self-harm, suicide or violence.
- **Tell us if something is wrong.** You can report any post and block any member. Facilitators read every report, remove posts that break these agreements, and may suspend the account.

Nobody watches the community around the clock. If you or someone else may be in danger, open **Need help now?** or call your emergency number.
`;

const PRIVACY_MARKDOWN = `This app is run by your course provider, on a server that they control. It has no adverts and no tracking, and nothing about you is sold.

## Without an account

Your notes, practice history and reviews stay on your phone. The server holds only a random identifier for your copy of the app, the access code that you used, any messages that you send through Contact, and any review figures that you choose to share.

## With an account

We keep your e-mail address, your display name and a scrambled form of your password. We use the address to send you sign-in codes and to tell you when a message has been answered. Other members never see it.

Your notes, practice history, reviews, favourites and course choices are backed up, so that you can have them on another phone. You can choose to keep notes on your phone only. The text of notes and reviews is stored encrypted, and facilitators cannot read it. The key is kept on the server, so this is not end-to-end encryption.

## What other people see

- Members and facilitators see your community posts, under your display name.
- Facilitators see your Contact messages, and the reasons that you give when you report a post.
- If you choose to share a weekly review, your teacher sees its days, ease and obstacles, without your name and only added together with those of at least four other people. Your own words are never shared.

## Technical information

To slow down guessing, the server briefly counts attempts from each network address. Its logs hold nothing that you write.

If the app crashes, it sends a technical report to Firebase Crashlytics, a Google service. The report holds nothing that you write, and you can turn reports off in Settings.

## Your choices

You can export your journal at any time. You can delete your account in Settings: this removes your details, your backed-up records and your Contact messages from the server. Your community posts stay, shown as "Former member", unless you delete them first. Copies may remain for a time in the provider's backups.

To ask what we hold about you, or to have it corrected, write to us through Contact.
`;

/** What the app shows until an owner saves the provider's own settings. */
export const DEFAULT_PROVIDER: Provider = {
  name: 'Stillpond',
  contactEmail: null,
  contactPhone: null,
  websiteUrl: null,
  appStoreUrl: null,
  playStoreUrl: null,
  replyTime: 'two working days',
  crisisLines: [],
  guidelinesMarkdown: GUIDELINES_MARKDOWN,
  privacyMarkdown: PRIVACY_MARKDOWN,
};
