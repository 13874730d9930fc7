export const search = {
  box: { ta: 'பெயர், சொல், தொகை', en: 'Name, word or amount' },
  start: { ta: 'எதைத் தேட வேண்டும்?', en: 'Find any record' },
  startHint: {
    ta: 'பெயரையோ, ஒரு சொல்லின் பகுதியையோ, தொகையையோ எழுதுங்கள். பெயரைத் தமிழிலும் ஆங்கிலத்திலும் தேடலாம்.',
    en: 'Type a name, part of a word or an amount. Names are found in Tamil or English spelling.',
  },
  noMatchHint: { ta: 'சில எழுத்துகளை மட்டும் எழுதிப் பாருங்கள்.', en: 'Try fewer letters, or another spelling.' },
  seeAll: { ta: '{{kind}}: எல்லாம் காட்டு', en: 'See all in {{kind}}' },
};
