// Model-written summaries of the named sections. `setId` identifies the label on DailyMed.

export const HEART_AND_FLUID_LABELS = [
  {
    name: 'Lisinopril',
    label: 'Zestril',
    sections: 'Warnings and precautions',
    setId: '838c2d78-d2d8-4981-9ec9-e50ef9e1a5d8',
    warnings: [
      'It can make the face, lips, tongue or throat swell and block your breathing. That is an emergency.',
      'It can raise potassium, more so with kidney disease, potassium tablets or salt substitutes.',
      'It can drop blood pressure too far and worsen kidney function, above all when you are short of fluid.',
      'Severe reactions have happened with some dialysis filters. Tell your dialysis unit that you take it.',
      'It can harm an unborn baby. Tell your doctor at once if you may be pregnant.',
    ],
  },
  {
    name: 'Losartan',
    label: 'Cozaar',
    sections: 'Warnings and precautions',
    setId: '9949448f-c3b9-44ee-94ed-c1aca8c90f39',
    warnings: [
      'It can raise potassium and worsen kidney function. Both need regular blood tests.',
      'Blood pressure can fall too far if you are short of fluid or salt, as with strong water tablets.',
      'It can harm an unborn baby. Tell your doctor at once if you may be pregnant.',
    ],
  },
  {
    name: 'Amlodipine',
    label: 'Norvasc',
    sections: 'Warnings and precautions',
    setId: 'abd6a2ca-40c2-485c-bc53-db1c652505ed',
    warnings: [
      'Rarely, chest pain gets worse or a heart attack happens when it is started or raised, mostly in people with badly narrowed heart arteries.',
      'It needs extra care if you have a badly narrowed aortic valve or severe liver disease.',
    ],
  },
  {
    name: 'Furosemide',
    alsoCalled: ['frusemide'],
    label: 'Lasix',
    sections: 'Warnings and precautions',
    setId: '2c9b4d8f-0770-482d-a9e6-9c616a440b1a',
    warnings: [
      'It can drain too much water and salt, including potassium. Signs are thirst, weakness, cramps, drowsiness or an uneven heartbeat.',
      'It can make you dizzy when you stand. Get up slowly.',
      'It can cause ringing in the ears or hearing loss, more so with severe kidney disease.',
      'With ACE inhibitors, angiotensin blockers or anti-inflammatory painkillers, kidney function can get worse.',
    ],
  },
  {
    name: 'Spironolactone',
    label: 'Aldactone',
    sections: 'Warnings and precautions',
    setId: '0fed2822-3a03-4b64-9857-c682fcd462bc',
    warnings: [
      'It can raise potassium enough to upset the heartbeat, which can kill. Weak kidneys make this more likely, so you need blood tests.',
      'Avoid potassium tablets, salt substitutes and foods high in potassium.',
      'ACE inhibitors, angiotensin blockers and anti-inflammatory painkillers add to the risk.',
    ],
  },
  {
    name: 'Atorvastatin',
    label: 'Lipitor',
    sections: 'Warnings and precautions',
    setId: 'c6e131fe-e7df-4876-83f7-9156fc4e8228',
    warnings: [
      'Tell your doctor soon about muscle pain or weakness that you cannot explain. Rarely, muscle damage leads to kidney failure, and kidney disease may make it more likely.',
      'Ciclosporin, clarithromycin, some antifungals and colchicine raise that risk.',
      'It can harm the liver. Yellow skin or eyes need a doctor.',
    ],
  },
  {
    name: 'Apixaban',
    label: 'Eliquis',
    sections: 'Patient counselling information',
    setId: 'e9481622-7cc6-418a-acb6-c5450daae9b0',
    warnings: [
      'Do not stop it without talking to your doctor.',
      'You may bruise and bleed more easily. Report unusual bleeding at once.',
      'Tell doctors and dentists that you take it before any procedure or new medicine. Aspirin and anti-inflammatory painkillers also affect bleeding.',
    ],
  },
];
