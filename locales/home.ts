export const home = {
  quickAdd: { ta: 'புதிதாக எழுது', en: 'Quick add' },
  quickAddTitle: { ta: 'என்ன எழுதலாம்?', en: 'What shall we write?' },
  expenseHint: { ta: 'செலவழித்தது', en: 'Money spent' },
  incomeHint: { ta: 'வருமானம்', en: 'Money earned' },
  more: { ta: 'இன்னும் {{number}}', en: 'Show more ({{number}})' },
  nextWeek: { ta: 'அடுத்த 7 நாட்கள்', en: 'Next 7 days' },
  nothingMoved: { ta: 'இன்னும் எழுதவில்லை', en: 'No money in or out yet' },
  notices: { ta: 'கவனிக்க வேண்டியவை: {{number}}', en: '{{number}} things to look at' },
  thisMonth: { ta: 'இந்த மாதம்', en: 'This month' },
};
