export const repair = {
  repair: { ta: 'சரிசெய்', en: 'Repair' },
  how: {
    ta: 'படிக்க முடிந்ததையும் கடைசி தினசரி நகலையும் வைத்து, சுவடி புதிய ஃபைலை உருவாக்கும்.',
    en: 'A repair makes a new file from what can be read and the latest daily copy.',
  },
  repairing: { ta: 'ஃபைல் சரிசெய்யப்படுகிறது', en: 'Repairing the file' },
  noRoom: {
    ta: 'சரிசெய்ய போனில் இடம் போதவில்லை. கொஞ்சம் இடம் காலி செய்யுங்கள்.',
    en: 'The phone has too little room for the repair. Free some space.',
  },
  impossible: {
    ta: 'ஃபைலில் எதையும் படிக்க முடியவில்லை; இந்த போனில் நகலும் இல்லை.',
    en: 'Nothing in the file can be read, and this phone has no copy of it.',
  },

  title: { ta: 'சரிசெய்த விவரம்', en: 'After the repair' },
  noReport: { ta: 'பார்க்க வேண்டியது எதுவும் இல்லை', en: 'Nothing needs a look' },
  done: { ta: 'சேதமடைந்த ஃபைலைச் சரிசெய்தாயிற்று', en: 'The damaged file is repaired' },
  whole: { ta: 'எந்தப் பதிவும் அழியவில்லை.', en: 'No record was lost.' },
  notWhole: {
    ta: 'சிலவற்றை மீட்க முடியவில்லை. கீழே பாருங்கள்.',
    en: 'Some things could not be saved. They are listed below.',
  },
  allFromSnapshot: {
    ta: 'எல்லாப் பதிவுகளும் தினசரி நகலிலிருந்து வந்தன ({{when}}). அதன் பிறகு எழுதியவை கிடைக்கவில்லை.',
    en: 'Every record came from the daily copy ({{when}}). Anything written after that is lost.',
  },
  lockLost: {
    ta: 'பூட்டு போட்டிருந்தால், அமைப்புகளில் அதை மீண்டும் போடுங்கள்.',
    en: 'If the PIN lock was on, turn it on again in Settings.',
  },
  lost: { ta: 'கிடைக்காதவை', en: 'Lost' },
  unknownCount: { ta: 'எத்தனை என்று தெரியவில்லை', en: 'How many is not known' },
  outdated: { ta: 'கடைசித் திருத்தம் கிடைக்காதவை', en: 'Last change lost' },
  outdatedHint: {
    ta: 'இவை நகலில் இருந்தபடி வந்துள்ளன ({{when}}). ஒவ்வொன்றையும் சரிபாருங்கள்.',
    en: 'These are back as they were in the copy ({{when}}). Check each one.',
  },
  elsewhere: {
    ta: 'கிடைக்காதவை மற்ற போனிலோ பேக்கப்பிலோ இருக்கலாம். அந்த போனோடு இணையுங்கள், அல்லது பேக்கப்பை இருப்பதோடு சேருங்கள்.',
    en: 'Your other phone or a backup may have what is lost. Sync with it, or merge the backup.',
  },
  restored: { ta: 'தினசரி நகலிலிருந்து வந்தவை', en: 'Taken from the daily copy' },
  seen: { ta: 'சரிபார்த்துவிட்டேன்', en: 'I have checked these' },
};
