export const search = {
  start: { ta: 'எதைத் தேட வேண்டும்?', en: 'Find any record' },
  startHint: {
    ta: 'பெயரையோ, ஒரு சொல்லின் பகுதியையோ, தொகையையோ எழுதுங்கள். பெயரைத் தமிழிலும் ஆங்கிலத்திலும் தேடலாம்.',
    en: 'Type a name, part of a word or an amount. Names are found in Tamil or English spelling.',
  },
  noMatchHint: { ta: 'சில எழுத்துகளை மட்டும் எழுதிப் பாருங்கள்.', en: 'Try fewer letters, or another spelling.' },
  backlog: {
    ta: 'புதிதாக வந்த பதிவுகள் தேடலுக்குத் தயாராகின்றன. மீதம்: {{number}}',
    en: 'New records are being made searchable. Still to go: {{number}}',
  },
  seeAll: { ta: '{{kind}}: எல்லாம் காட்டு', en: 'See all in {{kind}}' },
};
