/** Whoever runs this server and is responsible for its data. */
export type Operator = { name: string; postalAddress: string; email: string };

export type LegalPage = { url: string; title: string; sections: [heading: string, text: string][] };

export const LEGAL_PAGES: LegalPage[] = [
  {
    url: "/privacy",
    title: "Privacy",
    sections: [
      [
        "In short",
        "Wheypoint shows no ads, does no tracking and sells no data. Your data is stored in the EU, in Frankfurt, and on your own devices.",
      ],
      [
        "What we store",
        "Your email address and a hash of your password, or the identifier from your Apple or Google sign-in. Your profile, goals, food diary, custom foods, saved meals and weigh-ins. The state of any purchase, and a notification token for each signed-in device that allows one.",
      ],
      [
        "Why we store it",
        "To run your account and keep your diary the same on all your devices. Your weight and diary are health data, which we store with the consent you give when you set up the app. You can withdraw it at any time by deleting your account. To stop abuse, we count requests under a keyed hash of your network or email address for about a day.",
      ],
      [
        "Who else is involved",
        "Our hosting and email providers process data on our behalf. When you scan or search for a packaged product, your phone sends the barcode or search words straight to Open Food Facts, which also sees your network address. Apple or Google handle payments, and get a random identifier of your account with each purchase. We never see your card.",
      ],
      [
        "How long we keep it",
        "Until you delete your account. Copies in backups are gone within 30 days after that. We then keep only a hash of the account's random identifier, so that it stays deleted on your other devices and after a restore from backup.",
      ],
      [
        "What your phone sends to Apple or Google",
        "Barcodes are read on your phone, and no picture leaves it. On Android, the app asks Google Play for your purchases through Google's billing library. That library reports to Google whether its requests and connections succeed, with details such as the app's version and your phone's model, system version, time zone and network. It gets nothing from your diary. Google also sees your network address, and may process this outside the EU. Turning on the reminder registers your phone with Apple's or Google's notification service.",
      ],
      [
        "Your rights",
        "On any plan, you can ask for a copy of your data, have it corrected or erased, or object to or restrict its use, by writing to the address below. You can also complain to your data protection authority.",
      ],
    ],
  },
  {
    url: "/terms",
    title: "Terms of use",
    sections: [
      [
        "Who can use Wheypoint",
        "You must be 16 or older. Keep your sign-in to yourself, and don't use the service to break the law or to disrupt it for others.",
      ],
      [
        "Estimates, not medical advice",
        "All values are estimates and not medical advice. Food data can be wrong or out of date. Talk to a doctor or dietitian before changing your diet if you are pregnant, have a medical condition or have had an eating disorder.",
      ],
      [
        "Paid plans",
        "Monthly and yearly plans renew at the price shown until you cancel them in your App Store or Google Play account. The lifetime plan is a single payment. The store handles billing and refunds. If a plan ends, your data is kept.",
      ],
      [
        "Your data",
        "What you log stays yours. We use it only to provide Wheypoint to you, and you can delete your account at any time.",
      ],
      [
        "Availability",
        "We work to keep the service running but can't promise that it is never interrupted. Nothing here limits the rights that consumer law gives you.",
      ],
    ],
  },
  {
    url: "/delete-account",
    title: "Delete your account",
    sections: [
      [
        "In the app",
        "Open Settings from the cog on Today, choose Delete account, confirm, and type DELETE.",
      ],
      [
        "Without the app",
        "Write to the email address below from the address of your account, and ask us to delete it. We will confirm with you first.",
      ],
      [
        "What is deleted",
        "Your sign-in, profile, goals, diary, foods, meals, weigh-ins, purchase records and notification tokens are removed at once. This can't be undone. Copies in backups are gone within 30 days.",
      ],
      [
        "Subscriptions",
        "Deleting your account doesn't cancel a subscription. Cancel it in your App Store or Google Play account.",
      ],
    ],
  },
];
