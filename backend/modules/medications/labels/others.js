// Model-written summaries of the named sections. `setId` identifies the label on DailyMed.

const ANTI_INFLAMMATORY_WARNINGS = [
  'It can damage the kidneys, and is not recommended in advanced kidney disease. The risk is highest with weak kidneys, old age, water tablets or ACE inhibitors.',
  'It can cause stomach bleeding with no warning. Get help for black stools or vomiting blood.',
  'It raises the risk of heart attack and stroke, and can raise blood pressure and cause swelling.',
];

export const OTHER_LABELS = [
  {
    name: 'Sevelamer',
    label: 'Renvela',
    sections: 'Patient counselling information',
    setId: 'e6328460-a57b-450b-a48c-6dcd4b476360',
    warnings: [
      'It can cause constipation, which can turn serious. Tell your doctor soon if that starts or gets worse.',
      'It can stop other medicines from being absorbed. Ask which of yours to take at a different time.',
    ],
  },
  {
    name: 'Calcitriol',
    label: 'Calcitriol oral solution',
    sections: 'Warnings and precautions',
    setId: '1bd717a4-5fdf-4697-a6b2-9df55c6517bb',
    warnings: [
      'It can raise calcium and phosphate to harmful levels. Both need regular blood tests.',
      'Do not add vitamin D or calcium products without asking your doctor.',
      'On dialysis, avoid antacids and other products that contain magnesium.',
    ],
  },
  {
    name: 'Dapagliflozin',
    label: 'Farxiga',
    sections: 'Patient counselling information',
    setId: '72ad22ae-efe6-4cd6-a302-98aaee423d69',
    warnings: [
      'It can cause a dangerous build-up of acid, even when blood sugar is normal. Get help at once for sickness, belly pain, great tiredness or hard breathing.',
      'It can lower blood pressure too far, more so when you are short of fluid.',
      'It can cause genital thrush, and urine infections that may be serious.',
      'Ask for advice soon if you have a fever, an infection, an injury or surgery.',
    ],
  },
  {
    name: 'Metformin',
    label: 'Glumetza',
    sections: 'Boxed warning',
    setId: 'fb832474-88d9-4e29-95cd-fbc446944cc4',
    warnings: [
      'It can cause a build-up of lactic acid, which can kill. Kidney disease raises the risk.',
      'The signs are easy to miss: feeling unwell, aching muscles, sleepiness, belly pain or hard breathing. This needs hospital care.',
      'Being 65 or over, scans with contrast dye, surgery, liver disease and heavy drinking also raise the risk.',
    ],
  },
  {
    name: 'Allopurinol',
    label: 'Aloprim (the injected form)',
    sections: 'Patient counselling information',
    setId: '018525b1-e37d-4ff2-9dc3-36b3d90ac3e0',
    warnings: [
      'It can cause skin reactions that can kill. Get medical help at once for any rash or blisters.',
      'It can harm the liver or lower your blood counts. Report yellow skin, bruising, bleeding, fever or great tiredness.',
      'It can make you drowsy.',
    ],
  },
  {
    name: 'Gabapentin',
    label: 'Neurontin',
    sections: 'Dosage and administration; patient counselling information',
    setId: 'ee9ad9ed-6d9f-4ee1-9d7f-cfad438df388',
    warnings: [
      'The dose has to be adjusted for weak kidneys and for dialysis. Make sure the prescriber knows about yours.',
      'It can make you dizzy and sleepy. Do not drive until you know how it affects you.',
      'Report at once a rash with fever or swollen glands, a low mood, or thoughts of harming yourself.',
      'It should not be stopped all at once.',
    ],
  },
  {
    name: 'Baclofen',
    label: 'Fleqsuvy',
    sections: 'Use in specific populations; patient counselling information',
    setId: '9076d6ce-bbc2-4a9f-9cb9-2de1b675b9aa',
    warnings: [
      'The kidneys clear it, so harm is more likely when they are weak. Make sure the prescriber knows about yours.',
      'It can make you drowsy, more so with alcohol or other sedating medicines.',
      'Stopping it suddenly can cause fits, confusion and high fever, and can kill. Talk to your doctor first.',
    ],
  },
  {
    name: 'Ibuprofen',
    label: 'IBU tablets',
    sections: 'Warnings and precautions',
    setId: '24731405-219c-79b4-ecf0-7d5fbfda94ba',
    warnings: ANTI_INFLAMMATORY_WARNINGS,
  },
  {
    name: 'Naproxen',
    label: 'Naprosyn',
    sections: 'Warnings and precautions; patient counselling information',
    setId: '8bff5df5-d856-4237-b6a8-ae445b454844',
    warnings: ANTI_INFLAMMATORY_WARNINGS,
  },
];
