export const sync = {
  subtitle: { ta: 'இரண்டு போனிலும் ஒரே கணக்கு', en: 'The same records on both phones' },
  show: { ta: 'QR காட்டு', en: 'Show QR' },
  scan: { ta: 'ஸ்கேன் செய்', en: 'Scan' },
  start: { ta: 'இணைக்கத் தொடங்கு', en: 'Start pairing' },
  code: { ta: 'மற்ற போன் ஸ்கேன் செய்ய வேண்டிய QR படம்', en: 'QR code for the other phone to scan' },
  waiting: { ta: 'மற்ற போனுக்குக் காத்திருக்கிறது', en: 'Waiting for the other phone' },
  stepWifi: { ta: 'இரண்டு போன்களையும் ஒரே வைஃபையில் இணையுங்கள்.', en: 'Connect the two phones to one Wi-Fi.' },
  step_show: {
    ta: 'மற்ற போனில் ‘ஸ்கேன் செய்’ அழுத்தி, இந்தப் படத்தைக் காட்டுங்கள்.',
    en: 'Tap Scan on the other phone, and point it at this code.',
  },
  step_scan: {
    ta: 'மற்ற போனில் ‘QR காட்டு’ அழுத்தி, அந்தப் படத்தை கேமராவில் காட்டுங்கள்.',
    en: 'Tap Show QR on the other phone, and point this camera at it.',
  },
  hotspot: {
    ta: 'வைஃபை இல்லையா? ஒரு போனில் ஹாட்ஸ்பாட் போட்டு, மற்றதை அதில் இணையுங்கள். ஹாட்ஸ்பாட் போட்ட போன்தான் ஸ்கேன் செய்ய வேண்டும்.',
    en: 'No Wi-Fi? Turn on one phone’s hotspot and join it from the other. The phone that gives the hotspot must be the one that scans.',
  },
  cameraDenied: {
    ta: 'கேமராவுக்கு அனுமதி இல்லை. அனுமதி கொடுங்கள், அல்லது மற்ற போனில் ஸ்கேன் செய்யுங்கள்.',
    en: 'The camera is not allowed. Allow it, or scan with the other phone.',
  },
  openSettings: { ta: 'போன் அமைப்புகளைத் திற', en: 'Open the phone’s settings' },
  connecting: { ta: 'இணைகிறது', en: 'Connecting' },
  exchanging: { ta: 'பதிவுகளைப் பரிமாறுகிறது', en: 'Exchanging records' },
  merging: { ta: 'வந்தவற்றைச் சேர்க்கிறது', en: 'Adding what arrived' },
  keepOpen: { ta: 'இரண்டு போனிலும் இந்தப் பக்கம் திறந்தே இருக்கட்டும்.', en: 'Keep this page open on both phones.' },
  done: { ta: 'இணைப்பு முடிந்தது', en: 'Sync finished' },
  doneHint: { ta: 'இப்போது இரண்டு போனிலும் ஒரே பதிவுகள்.', en: 'Both phones now hold the same records.' },
  unconfirmed: {
    ta: 'இந்த போனில் எல்லாம் சேர்ந்துவிட்டது. மற்ற போனில் ‘இணைப்பு முடிந்தது’ என்று வராவிட்டால், மீண்டும் இணையுங்கள்.',
    en: 'This phone has everything. If the other one does not say “Sync finished”, sync again.',
  },
  sent: { ta: 'அனுப்பியது', en: 'Sent' },
  received: { ta: 'வந்தது', en: 'Received' },
  resolved: { ta: 'சரிசெய்தது', en: 'Conflicts resolved' },

  sameWifi: { ta: 'இரண்டு போன்களும் ஒரே வைஃபையில் இருக்க வேண்டும்', en: 'Both phones must be on the same Wi-Fi' },
  notOurCode: {
    ta: 'இது சுவடியின் QR படம் அல்ல. மற்ற போனின் ‘போன் இணைப்பு’ பக்கத்தில் உள்ளதை ஸ்கேன் செய்யுங்கள்.',
    en: 'This is not a Suvadi code. Scan the one on the other phone’s Sync page.',
  },
  cut: {
    ta: 'இணைப்பு பாதியில் நின்றுவிட்டது. இந்த போனில் எதுவும் மாறவில்லை.',
    en: 'The sync stopped part way. Nothing has changed on this phone.',
  },
  garbled: {
    ta: 'மற்ற போன் அனுப்பியதைப் படிக்க முடியவில்லை. இந்த போனில் எதுவும் மாறவில்லை.',
    en: 'What the other phone sent could not be read. Nothing has changed on this phone.',
  },
  tooMany: {
    ta: 'ஒரே இணைப்பில் இத்தனை பதிவுகளை அனுப்ப முடியாது. இந்த போனில் எதுவும் மாறவில்லை.',
    en: 'That is more records than one sync can carry. Nothing has changed on this phone.',
  },
  updateThis: { ta: 'முதலில் இந்த போனில் செயலியை அப்டேட் செய்யுங்கள்.', en: 'Update the app on this phone first.' },
  updateOther: { ta: 'முதலில் மற்ற போனில் செயலியை அப்டேட் செய்யுங்கள்.', en: 'Update the app on the other phone first.' },
  clocks: {
    ta: 'இரண்டு போன்களின் நேரமும் ஒன்றாக இல்லை. தவறானதைச் சரிசெய்து மீண்டும் இணையுங்கள்.\nஇந்த போன்: {{here}}\nமற்ற போன்: {{there}}',
    en: 'The phones’ clocks differ. Correct the wrong one and sync again.\nThis phone: {{here}}\nThe other phone: {{there}}',
  },

  otherPhone: { ta: 'மற்ற போன்', en: 'The other phone' },
  lastSync: { ta: 'கடைசியாக: {{when}}', en: 'Last sync: {{when}}' },
  rename: { ta: 'பெயர் வை', en: 'Name this phone' },
  forget: { ta: 'பட்டியலிலிருந்து எடு', en: 'Remove from this list' },

  conflicts: { ta: 'இரு விதமான பதிவுகள்', en: 'Conflicts' },
  conflictsNotice_one: {
    ta: '1 பதிவு இரண்டு விதமாக மாறியது. கடைசி மாற்றம் கணக்கில் இருக்கிறது.',
    en: '1 record was changed in two ways. The later change is in the book.',
  },
  conflictsNotice_other: {
    ta: '{{count}} பதிவுகள் இரண்டு விதமாக மாறின. கடைசி மாற்றங்கள் கணக்கில் உள்ளன.',
    en: '{{count}} records were changed in two ways. The later changes are in the book.',
  },
  compare: { ta: 'ஒப்பிட்டுப் பார்', en: 'Compare' },
  conflictsHint: {
    ta: 'கடைசி மாற்றம் கணக்கில் இருக்கிறது. மற்றதைப் பார்க்கவும் திரும்பக் கொண்டுவரவும் பதிவைத் திறங்கள்.',
    en: 'The later change is in the book. Open a record to see the other one, or to bring it back.',
  },
  noConflicts: { ta: 'ஒப்பிட எதுவும் இல்லை', en: 'Nothing to compare' },
  inBook: { ta: 'கணக்கில் இருப்பது', en: 'In the book' },
  setAside: { ta: 'ஒதுக்கி வைத்தது', en: 'Set aside' },
  deletedVersion: { ta: 'நீக்கப்பட்டது', en: 'Deleted' },
  differs: { ta: 'வேறுபாடு', en: 'Differs' },
  bringBack: { ta: 'இதைத் திரும்பக் கொண்டுவா', en: 'Bring this back' },
  broughtBack: { ta: 'திரும்ப வந்துவிட்டது', en: 'Brought back' },
  keep: { ta: 'கணக்கில் இருப்பதே சரி', en: 'Keep what is in the book' },
  keepAll: { ta: 'இருப்பவை எல்லாம் சரி', en: 'Keep all as they are' },
  keepQuestion: { ta: 'ஒதுக்கி வைத்ததை விட்டுவிடலாமா?', en: 'Let go of what was set aside?' },
  keepHint: { ta: 'பிறகு அதைத் திரும்பக் கொண்டுவர முடியாது.', en: 'You cannot bring it back afterwards.' },
  letGo: { ta: 'விட்டுவிடு', en: 'Let it go' },

  needsALook: { ta: 'சரிபார்க்க வேண்டியவை', en: 'Needs a look' },
  reviewNotice_one: { ta: '1 கணக்கைச் சரிபார்க்க வேண்டும்.', en: 'Needs a look: 1 entry may be wrong or counted twice.' },
  reviewNotice_other: {
    ta: '{{count}} கணக்குகளைச் சரிபார்க்க வேண்டும்.',
    en: 'Needs a look: {{count}} entries may be wrong or counted twice.',
  },
  look: { ta: 'சரிபார்', en: 'Take a look' },
  reviewHint: {
    ta: 'இவை எல்லாம் இப்போது கணக்கில் உள்ளன. தவறானதைத் திறந்து நீக்குங்கள், அல்லது இரண்டும் சரி என்று சொல்லுங்கள்.',
    en: 'All of these count for now. Open the wrong one and delete it, or say that both are right.',
  },
  bothRight: { ta: 'இரண்டும் சரி', en: 'Both are right' },
  confirmed: { ta: 'இரண்டும் கணக்கில் இருக்கும்', en: 'Both stay in the book' },
  nothingToReview: { ta: 'சரிபார்க்க எதுவும் இல்லை', en: 'Nothing needs a look' },

  restartToUpdate: { ta: 'அப்டேட் செய்ய, செயலியை மீண்டும் தொடங்குங்கள்', en: 'Restart to update' },
  restart: { ta: 'மீண்டும் தொடங்கு', en: 'Restart now' },
};
