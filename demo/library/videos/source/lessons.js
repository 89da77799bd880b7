// Model-written samples. No clinician has reviewed them.
export const lessons = {
  'blood-pressure-at-home': [
    {
      drawing: 'monitor',
      heading: ['Blood pressure', 'at home'],
      points: ['Five steps to a', 'reading you can trust'],
      speech: [
        'Here is how to measure your blood pressure at home.',
        'It takes five simple steps.',
      ],
    },
    {
      drawing: 'clock',
      heading: ['1. Rest first'],
      points: ['Sit for 5 minutes', 'No coffee, smoking or', 'exercise for 30 minutes'],
      speech: [
        'First, sit quietly for five minutes.',
        'Avoid coffee, smoking and exercise for half an hour before.',
      ],
    },
    {
      drawing: 'seated',
      heading: ['2. Sit well'],
      points: ['Back supported', 'Feet flat on the floor', 'Arm at heart height'],
      speech: [
        'Sit with your back supported and your feet flat.',
        'Rest your arm on a table, level with your heart.',
      ],
    },
    {
      drawing: 'cuff',
      heading: ['3. Fit the cuff'],
      points: ['On the bare upper arm', 'Never on a fistula arm'],
      speech: [
        'Put the cuff on your bare upper arm.',
        'Never use an arm that has a fistula or graft.',
      ],
    },
    {
      drawing: 'monitor',
      heading: ['4. Measure twice'],
      points: ['Keep still, do not talk', 'Wait 1 minute between'],
      speech: ['Keep still and do not talk.', 'Take two readings, one minute apart.'],
    },
    {
      drawing: 'twoReadings',
      heading: ['5. Save both'],
      points: ['Add them under Health'],
      speech: ['Save both readings in the app.'],
    },
    {
      drawing: 'warning',
      heading: ['When to get help'],
      points: ['Top number 180 or more', 'Bottom 110 or more'],
      speech: [
        'Seek care promptly if the top number is 180 or more,',
        'or the bottom number is 110 or more.',
        'With chest pain, weakness or trouble breathing, get emergency help now.',
      ],
    },
  ],
  'caring-for-your-fistula': [
    {
      drawing: 'fistula',
      heading: ['Caring for', 'your fistula'],
      points: ['Three daily habits'],
      speech: [
        'Your fistula is your lifeline for dialysis.',
        'Three daily habits help to keep it working.',
      ],
    },
    {
      drawing: 'feel',
      heading: ['1. Feel the buzz'],
      points: ['Morning and evening', 'Use light fingers'],
      speech: [
        'Every morning and evening, rest two fingers on it.',
        'You should feel a steady buzz, called the thrill.',
      ],
    },
    {
      drawing: 'wash',
      heading: ['2. Keep it clean'],
      points: ['Soap and water daily', 'Leave scabs alone'],
      speech: [
        'Wash the arm every day, and before dialysis.',
        'Do not scratch it or pick at scabs.',
      ],
    },
    {
      drawing: 'noCuff',
      heading: ['3. No pressure'],
      points: ['No cuffs or blood tests', 'No tight sleeves', 'No sleeping on it'],
      speech: [
        'Allow no blood pressure cuffs or blood tests on that arm.',
        'Avoid tight sleeves and heavy bags, and do not sleep on it.',
      ],
    },
    {
      drawing: 'warning',
      heading: ['Call your unit now'],
      points: ['Buzz weak or gone', 'Red, hot or swollen', 'Fever'],
      speech: [
        'Call your dialysis unit at once if the buzz is weak or gone,',
        'if the arm is red, hot or swollen, or if you have a fever.',
      ],
    },
    {
      drawing: 'warning',
      heading: ['If it bleeds'],
      points: ['Press firmly on the spot', 'Heavy or not stopping:', 'call an ambulance'],
      speech: [
        'If it bleeds, press firmly on the spot.',
        'If the bleeding is heavy or does not stop, keep pressing and call an ambulance.',
      ],
    },
  ],
};
