// Model-written samples. Each body is the .md file of that name; `cover` and a body's pictures name drawings.
export const ARTICLES = {
  'sick-days': {
    title: 'When you are unwell: protecting your kidneys',
    topic: 'living',
    tags: ['urineOutput', 'creatinine'],
    cover: 'thermometer',
    keyPoints: [
      'Losing fluid can harm your kidneys quickly.',
      'Call your team on the first day, not the third.',
      'Avoid ibuprofen and similar painkillers.',
    ],
    whatToDo:
      '1. Keep your kidney team’s number by the phone.\n2. When unwell, log your weight, blood pressure and urine each day.',
  },
  'transplant-medicines': {
    title: 'Taking anti-rejection medicines safely',
    topic: 'transplant',
    tags: ['tacrolimus', 'ciclosporin_c0', 'sirolimus'],
    cover: 'capsules',
    keyPoints: [
      'Take them at the same times every day.',
      'Never take a double dose to catch up.',
      'Avoid grapefruit.',
    ],
    whatToDo:
      '1. Order more while you still have two weeks left.\n2. If you miss a dose or vomit one up, call your transplant team.',
  },
  'salt-and-fluid': {
    title: 'Salt, thirst and your daily weight',
    topic: 'diet',
    tags: ['weight', 'sodium'],
    cover: 'saltAndWater',
    keyPoints: [
      'Less salt means less thirst and less swelling.',
      'A quick gain in weight is usually water.',
    ],
    whatToDo:
      '1. Log your weight every morning.\n2. Get help at once if you are breathless, above all when lying flat.',
  },
  egfr: {
    title: 'Creatinine and eGFR: reading your results',
    topic: 'tests',
    tags: ['creatinine', 'egfr'],
    cover: 'testTubes',
    keyPoints: [
      'eGFR estimates how well your kidneys filter.',
      'The trend matters more than one result.',
    ],
    whatToDo: '1. Add each new report under Labs.\n2. Ask your doctor what your own trend means.',
  },
  'blood-pressure': {
    title: 'Why blood pressure matters to your kidneys',
    topic: 'bloodPressure',
    tags: ['bp'],
    cover: 'monitor',
    keyPoints: [
      'Lower pressure helps your kidneys last longer.',
      'You usually cannot feel it, so measure it.',
    ],
    whatToDo:
      '1. Ask your doctor for your own target.\n2. Seek care promptly if the top number reaches 180 or the bottom one 110.',
  },
  potassium: {
    title: 'Keeping your potassium in range',
    topic: 'diet',
    tags: ['potassium'],
    cover: 'fruit',
    keyPoints: [
      'Too much potassium can upset your heartbeat.',
      'You may feel nothing, so blood tests matter.',
      'Boiling vegetables removes some of it.',
    ],
    whatToDo:
      '1. Ask your team whether you need to limit potassium.\n2. Seek care promptly if a result is 6.0 or more.',
  },
};
