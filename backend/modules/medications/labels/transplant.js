// Model-written summaries of the named sections. `setId` identifies the label on DailyMed.

export const TRANSPLANT_LABELS = [
  {
    name: 'Tacrolimus',
    label: 'Prograf',
    sections: 'Patient counselling information',
    setId: '7f667de1-9dfa-4bd6-8ba0-15ee2d78873b',
    warnings: [
      'It weakens your defences. Call your doctor about a fever or any other sign of infection.',
      'It can harm the kidneys, and raise potassium, blood pressure and blood sugar. Go to every blood test.',
      'Avoid grapefruit and live vaccines. Tell your team before you start or stop any medicine or herb.',
      'Tacrolimus products cannot be swapped for each other. Ask if your capsules look different.',
      'It raises the risk of lymphoma and skin cancer, so cover up in the sun. It can harm an unborn baby.',
    ],
  },
  {
    name: 'Ciclosporin',
    alsoCalled: ['cyclosporine', 'cyclosporin'],
    label: 'Neoral',
    sections: 'Boxed warning',
    setId: '94461af3-11f1-4670-95d4-2965b9538ae3',
    warnings: [
      'It makes infections more likely, and also lymphoma and other cancers.',
      'It can raise blood pressure and damage the kidneys. Its level in your blood and your kidney function need regular tests.',
      'Neoral and Sandimmune are absorbed differently. Only a doctor should switch you between them.',
    ],
  },
  {
    name: 'Mycophenolate',
    label: 'CellCept (mycophenolate mofetil)',
    sections: 'Boxed warning',
    setId: '37241e87-4af4-4dc3-a1aa-ea6f20d8dc40',
    warnings: [
      'In pregnancy it can cause miscarriage and birth defects. If you could become pregnant, talk to your doctor about preventing and planning it.',
      'It weakens your defences, so serious infections and lymphoma are more likely.',
    ],
  },
  {
    name: 'Sirolimus',
    label: 'Rapamune',
    sections: 'Boxed warning; patient counselling information',
    setId: '3275b824-3f82-4151-2ab2-0036a9ba0acc',
    warnings: [
      'It makes infections more likely, and also lymphoma and other cancers.',
      'Skin cancer is more likely. Cover up and use a strong sunscreen.',
      'If you could become pregnant, you need reliable birth control before it, while on it, and for 12 weeks after.',
    ],
  },
];
