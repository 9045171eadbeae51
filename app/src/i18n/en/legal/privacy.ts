export const privacy = {
  title: 'Privacy',
  summary: [
    'No ads, no trackers, and your data is never sold.',
    'No AI sees anything until you agree.',
    'Deleting your account erases your records at once.',
  ],
  sections: [
    {
      heading: 'What is stored',
      paragraphs: [
        'From the sources you connect: sleep, HRV, resting heart rate, active energy and workouts, with the app or service that recorded each. Anything else that a service sends along, such as where a workout began, is discarded once its message has been read. Nothing is written to your health store.',
        'From you: meals and their photos, habits, settings and your questions, along with the answers and briefings written for you. Location and other hidden details are stripped from photos.',
        'For your account: your email address if you gave one, the public half of each passkey, your time zone, and whether you have Premium. Your face, fingerprint and payment details never reach Dawnline.',
      ],
    },
    {
      heading: 'Where it is kept',
      paragraphs: [
        'On each device where you are signed in, so that the app works offline, and on the Dawnline server, so that your devices agree. Widgets and the watch hold only one day’s recovery, HRV and sleep.',
        'The server can read your records, which it needs in order to write your briefing and answer you. The keys to your wearable services stay there, encrypted. Its logs hold no health values.',
      ],
    },
    {
      heading: 'What a model receives',
      paragraphs: [
        'Nothing, until you agree. After that, a language model chosen by whoever runs your Dawnline service receives your question, your recent questions, the names of your habits, and the few facts that Dawnline has worked out for the answer or briefing.',
        'It never receives your email address, account ID, photos or meal notes. You can withhold any source, and Oura is withheld unless you allow it. Each answer can show you exactly what was sent.',
      ],
    },
    {
      heading: 'Who else is involved',
      paragraphs: [
        'A mail service sees your address when it delivers a sign-in code. A wearable service knows that you connected Dawnline. The store that sells Premium handles the payment. None of them is sent your records.',
      ],
    },
    {
      heading: 'Removing your data',
      paragraphs: [
        'Disconnecting a source stops the reading, and you choose whether its history stays. A record that you delete disappears everywhere, but a hidden copy stays in your account so that Undo and offline devices work. An unused photo is erased after a week.',
        'Signing out erases this device’s copy. Deleting your account erases every record and photo on the server at once, hidden copies included. If a wearable service cannot be reached just then, its encrypted key is kept for up to two days, only to withdraw Dawnline’s access. Any backup of the server keeps them until that backup expires.',
      ],
    },
    {
      heading: 'Getting a copy',
      paragraphs: [
        'With Premium you can export everything from Settings. Without it, whoever runs your Dawnline service can make the same export for you. Give them your email address, or the account ID at the foot of Settings.',
      ],
    },
  ],
} as const;
