export const home = {
  quickAdd: { ta: 'புதிதாக எழுது', en: 'Quick add' },
  quickAddTitle: { ta: 'என்ன எழுதலாம்?', en: 'What shall we write?' },
  expenseHint: { ta: 'செலவழித்த பணம்', en: 'Money spent' },
  incomeHint: { ta: 'வருமானம்', en: 'Money earned' },
  nextWeek: { ta: 'அடுத்த 7 நாட்கள்', en: 'Next 7 days' },
  nothingDue: { ta: 'இந்த வாரம் கெடு எதுவும் இல்லை.', en: 'Nothing is due this week.' },
  nothingMoved: { ta: 'இன்னும் பணம் வரவும் இல்லை, போகவும் இல்லை.', en: 'No money in or out yet.' },
  notices: { ta: 'கவனிக்க வேண்டியவை: {{number}}', en: '{{number}} things to look at' },
  thisMonth: { ta: 'இந்த மாதம்', en: 'This month' },
};
