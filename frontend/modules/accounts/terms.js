export const DISCLAIMER = [
  'This app offers information only. It does not replace a face-to-face diagnosis, and online advice is for reference only.',
  'It is not an emergency service. If you feel very unwell, get help at once. Do not wait for a reply here.',
  'You are responsible for entering accurate health information. Authors are responsible for what they publish.',
];

export const PRIVACY = [
  'Your private information is kept confidential, on the server of the clinic that runs this app. It goes to no other service, and there are no adverts.',
  'Only you and your supervising doctor can see your health record and what you have read or watched of theirs. Either of you can end that link at any time.',
  'A doctor whom you consult sees your question and the reports that you attach to it.',
  'Questions, answers and experiences that you post can be read by everyone who uses the app, with your name. Your phone number and e-mail are never shown.',
  'Deleting your account erases your health record and files. What you posted stays, under “deleted user”.',
];
