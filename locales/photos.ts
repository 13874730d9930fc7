export const photos = {
  photo: { ta: 'போட்டோ', en: 'Photo' },
  list_photos: { ta: 'போட்டோக்கள்', en: 'Photos' },
  of_transaction: { ta: 'வரவு செலவு', en: 'Transaction' },
  numbered: { ta: 'போட்டோ {{number}} / {{total}}', en: 'Photo {{number}} of {{total}}' },
  hasPhoto: { ta: 'போட்டோ உண்டு', en: 'Has a photo' },
  add: { ta: 'போட்டோ சேர்', en: 'Add a photo' },
  take: { ta: 'போட்டோ எடு', en: 'Take the photo' },
  pick: { ta: 'போனில் உள்ள படம்', en: 'Choose a picture' },
  hint: {
    ta: 'இங்கே எடுக்கும் போட்டோ கேலரிக்குப் போகாது. போனில் உள்ள படத்தைச் சேர்த்தால், அது இருந்த இடத்திலும் அப்படியே இருக்கும்.',
    en: 'A photo taken here does not go to the gallery. A picture that you choose also stays where it was.',
  },
  added: { ta: 'போட்டோ சேர்த்தாயிற்று', en: 'Photo added' },
  addedCopy: {
    ta: 'சேர்த்தாயிற்று. பழைய படம் போனில் அப்படியே இருக்கிறது.',
    en: 'Added. The original is still on your phone.',
  },
  zoomIn: { ta: 'பெரிதாக்கு', en: 'Zoom in' },
  zoomOut: { ta: 'சிறிதாக்கு', en: 'Zoom out' },
  previous: { ta: 'முந்தைய போட்டோ', en: 'Previous photo' },
  next: { ta: 'அடுத்த போட்டோ', en: 'Next photo' },
  withStatement: { ta: 'போட்டோக்களுடன் PDF அனுப்பு', en: 'Share as PDF, with photos' },
  space: { ta: '{{used}} MB / {{most}} MB', en: '{{used}} MB of {{most}} MB' },
  count_one: { ta: '1 போட்டோ', en: '1 photo' },
  count_other: { ta: '{{count}} போட்டோக்கள்', en: '{{count}} photos' },
  cameraDenied: {
    ta: 'கேமராவுக்கு அனுமதி இல்லை. அனுமதி கொடுங்கள், அல்லது போனில் உள்ள படத்தைச் சேருங்கள்.',
    en: 'The camera is not allowed. Allow it, or choose a picture.',
  },
  cameraFailed: {
    ta: 'கேமரா திறக்கவில்லை. போனில் உள்ள படத்தைச் சேர்க்கலாம்.',
    en: 'The camera did not start. You can still choose a picture.',
  },
  notAPicture: {
    ta: 'இதைப் படமாகத் திறக்க முடியவில்லை. JPEG அல்லது PNG படத்தைத் தேர்ந்தெடுங்கள்.',
    en: 'That file could not be opened as a picture. Choose a JPEG or PNG.',
  },
  tooLarge: {
    ta: 'இந்தப் படம் மிகப் பெரியது. {{most}} MB வரைதான் சேர்க்க முடியும்.',
    en: 'That picture is too large. The most is {{most}} MB.',
  },
  recordFull: {
    ta: 'ஒரு பதிவில் {{most}} போட்டோக்கள் வரைதான் வைக்க முடியும். ஒன்றை நீக்கிவிட்டுச் சேருங்கள்.',
    en: 'A record holds up to {{most}} photos. Delete one to add another.',
  },
  bookFull: {
    ta: 'போட்டோக்களுக்கான {{most}} MB இடம் நிறைந்துவிட்டது. வேண்டாதவற்றை நீக்கி, பிறகு அமைப்புகளில் அவற்றை நிரந்தரமாக அழியுங்கள்.',
    en: 'The {{most}} MB for photos is full. Delete some, and then delete them for ever in Settings.',
  },
  tooManyTogether: {
    ta: 'இரண்டையும் சேர்த்தால் போட்டோக்கள் {{most}} MB அளவைத் தாண்டும். முதலில் சில போட்டோக்களை நிரந்தரமாக அழியுங்கள்.',
    en: 'Together the photos would take over {{most}} MB. Delete some for ever first.',
  },
};
