import { type Drafts, RULES } from './draft-facts.ts';

export const englishDrafts: Drafts = {
  privacy: ({ name, company, phonePush, stationSearch, mapHost, pictureHost }) => [
    `${company} is responsible for the personal data that the ${name} app and its store screens use. We show no advertising, use no analytics and sell no data. Our only cookies keep you signed in.`,
    '# What is never sent to us',
    '- Your charts, with their photos and notes. They are kept on your device, and in its backup if you make one.',
    '- The names of your family members.',
    '- Your position. Distances to stores are worked out on your device.',
    '# What we keep, and why',
    'You can see stores and waiting times without an account. With one, we keep:',
    '- Your email address, to sign you in and to send you reminders and replies, and a record of each device that is signed in, until you delete the account.',
    '- What you choose to tell us (nickname, gender, age band, style, station, favourite stores, last cut and reminder), your language and your time zone, to suit the app to you, until you delete the account.',
    `- Your check-ins and booked times, with your travel time in minutes, to hold your place in the line. A nightly job deletes those that are over ${RULES.placeDays} days old. For a child we keep only an age band.`,
    '- Your visit tickets, stamps, draw entries and vouchers, to run the survey and the draw, until you delete the account.',
    `- Your survey answers, with the store, the day, and your gender, age band and style, to improve our stores. Staff see scores and comments with no name, time or profile, and only once ${RULES.people} people have answered. Scores are kept for good, and comments until you delete the account.`,
    `- Any message in which you ask for a reply. The store and head office see it with your address, and it is never joined to your scores. We delete it ${RULES.messageDays} days after it is dealt with.`,
    'With or without an account, we keep an address for alerts on each device where you allow them. To stop abuse, we count requests under a hash of your address or IP address, for about a day.',
    '# Who else receives data',
    '- The services that host our server, sign you in and carry our mail handle your address, and the mail itself, on our behalf.',
    "- If you allow alerts in a browser, its maker's push service carries them, encrypted.",
    phonePush &&
      '- If you allow alerts in the phone app, Courier, Expo, and Apple or Google carry their text to your phone.',
    stationSearch &&
      '- A station name that you search for goes from our server to a geocoding service, with nothing about you.',
    mapHost &&
      `- In a browser, the map is loaded from ${mapHost}, which sees your IP address and the area that you look at.`,
    '- In the phone app, the map is loaded from Apple or Google, who see your IP address and the area that you look at.',
    pictureHost && `- Pictures of cut models are loaded from ${pictureHost}, which sees your IP address.`,
    '# Your choices',
    'Under Me you can correct your profile, download your data and delete your account.',
    'Deleting it removes your address, profile, tickets, stamps, vouchers, comments and messages at once. Survey scores and past draw entries stay, with nothing that leads to you. Mail that our staff have already received stays with them, and backups hold your data until they are replaced.',
  ],

  terms: ({ name, company }) => [
    `These terms are between you and ${company}, for the use of the ${name} app. It is free, and takes no payments: you pay in the store, at the prices shown there.`,
    '# Your account',
    'You sign in with a code that we send to your email address. Use an address of your own. You can delete the account under Me at any time.',
    '# Waiting times and check-in',
    '- Waiting times are estimates, not appointments.',
    '- A check-in takes the next number in the line. A booked time is a promise to join the line for you at the right moment, and passes nobody.',
    `- If you are not there when called, we hold your place for ${RULES.holdMinutes} minutes. After ${RULES.misses} missed check-ins in ${RULES.missDays} days, you cannot check in for ${RULES.pauseDays} days.`,
    '- A store may pause check-in or close early. If that ends your place or booking, we tell you.',
    '# Surveys and messages',
    `Record only tickets for your own or your child's cuts, at most ${RULES.ticketsADay} a day. You can send ${RULES.messagesADay} messages a day. Write nothing unlawful or abusive. The monthly draw has its own rules.`,
    '# Your charts',
    'Charts and photos are kept on your device, so we cannot restore them. Export them to keep a copy.',
    '# Changes',
    'We may change the app or these terms. The current terms are always at this address. Nothing here limits the rights that the law gives you.',
  ],

  'draw-rules': ({ name, company, timeZone }) => [
    `The monthly draw in the ${name} app is run by ${company}. Apple and Google are not sponsors of the draw, and are not involved in it in any way.`,
    '# Entering',
    '- Answer the survey after a cut to earn a stamp. Entering costs nothing beyond the cut.',
    '- Each person with a stamp in a calendar month has one entry for that month. More stamps, more accounts and the scores that you give make no difference.',
    `- Months begin and end at midnight in the time zone ${timeZone}.`,
    '# Prizes and the draw',
    "- The app shows each month's prizes and their number. A month with no prizes has no draw.",
    '- Winners are drawn at random by computer after the month ends. Every entry has the same chance, which depends on the number of entries. One person wins at most one prize a month.',
    '# Your result',
    '- Your result opens in the app once the month is drawn and you have a stamp from any later month.',
    `- A win is a voucher in the app. Show it in a store within ${RULES.voucherDays} days of its opening. It can be used once.`,
    '- Deleting your account withdraws your entries and ends your vouchers.',
  ],

  support: ({ name }) => [
    '# About a visit',
    `Open the store's page in the ${name} app, and choose "I'd like a reply". The store gets your message at once, and answers by email.`,
    '# About your account',
    'To download your data or delete your account, sign in to the app, in a browser or on your phone, and open Me.',
  ],
};
