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
  done: { ta: 'கணக்கு ஒன்றானது', en: 'Sync finished' },
  doneHint: { ta: 'இப்போது இரண்டு போனிலும் ஒரே பதிவுகள்.', en: 'Both phones now hold the same records.' },
  unconfirmed: {
    ta: 'இந்த போனில் எல்லாம் சேர்ந்துவிட்டது. மற்ற போனில் ‘கணக்கு ஒன்றானது’ என்று வராவிட்டால், மீண்டும் இணையுங்கள்.',
    en: 'This phone has everything. If the other one does not say “Sync finished”, sync again.',
  },
  sent: { ta: 'அனுப்பியது', en: 'Sent' },
  received: { ta: 'வந்தது', en: 'Received' },
  resolved: { ta: 'இரண்டு விதமாக மாறியவை', en: 'Conflicts resolved' },

  sameWifi: { ta: 'இரண்டு போன்களும் ஒரே வைஃபையில் இருக்க வேண்டும்', en: 'Both phones must be on the same Wi-Fi' },
  localNetwork: {
    ta: 'மற்ற போனுடன் இணைய முடியவில்லை. போன் அமைப்புகளில் சுவடிக்கு “Local Network” அனுமதி இருக்கிறதா, இரண்டு போன்களும் ஒரே வைஃபையில் இருக்கின்றனவா என்று பாருங்கள்.',
    en: 'Cannot reach the other phone. Check that Suvadi is allowed “Local Network” in the phone’s settings, and that both phones are on the same Wi-Fi.',
  },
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
  forget: { ta: 'பட்டியலிலிருந்து நீக்கு', en: 'Remove from this list' },

  conflicts: { ta: 'இரண்டு விதமாக மாறியவை', en: 'Conflicts' },
  conflictsNotice_one: {
    ta: '1 பதிவு இரண்டு விதமாக மாறியது. எது சரி என்று சொல்லுங்கள்.',
    en: '1 record was changed in two ways. Say which is right.',
  },
  conflictsNotice_other: {
    ta: '{{count}} பதிவுகள் இரண்டு விதமாக மாறின. எது சரி என்று சொல்லுங்கள்.',
    en: '{{count}} records were changed in two ways. Say which is right.',
  },
  compare: { ta: 'ஒப்பிட்டுப் பார்', en: 'Compare' },
  conflictsHint: {
    ta: 'இவற்றை இரண்டு போன்களில் வேறு வேறாக மாற்றினீர்கள். பதிவைத் திறந்து, எது சரி என்று சொல்லுங்கள்.',
    en: 'These were changed differently on two phones. Open each, and choose what is right.',
  },
  noConflicts: { ta: 'ஒப்பிட எதுவும் இல்லை', en: 'Nothing to compare' },
  inBook: { ta: 'இப்போது இருப்பது', en: 'In the book' },
  setAside: { ta: 'ஒதுக்கி வைத்தது', en: 'Set aside' },
  blank: { ta: '(எதுவும் இல்லை)', en: '(blank)' },
  keepOrDelete: { ta: 'ஒரு போனில் இதை நீக்கினீர்கள்', en: 'One phone deleted this' },
  keepRecord: { ta: 'பதிவு இருக்கட்டும்', en: 'Keep the record' },
  deleteRecord: { ta: 'நீக்கியது சரி', en: 'Delete the record' },
  atStake: { ta: 'இதோடு சேர்ந்தவை', en: 'What belongs to it' },
  keepChosen: { ta: 'டிக் செய்ததே சரி', en: 'Keep what is ticked' },
  keepAll: { ta: 'இருப்பவை எல்லாம் சரி', en: 'Keep all as they are' },
  keepAllQuestion: { ta: 'இப்போது இருப்பவை எல்லாம் சரியா?', en: 'Keep all as they are?' },
  keepAllHint: { ta: 'ஒதுக்கி வைத்த மாற்றங்கள் அழிந்துவிடும்.', en: 'The changes that were set aside will be deleted.' },

  twins: { ta: 'ஒரே பதிவா, இரண்டா?', en: 'One entry or two?' },
  twinsNotice_one: {
    ta: 'ஒரே மாதிரியான பதிவு இரண்டு போன்களில் எழுதப்பட்டது. இப்போது இரண்டும் கணக்கில் சேர்கின்றன.',
    en: 'The same thing was entered on two phones. For now it counts twice.',
  },
  twinsNotice_other: {
    ta: 'ஒரே மாதிரியான {{count}} பதிவுகள் இரண்டு போன்களில் எழுதப்பட்டன. இப்போது இரண்டு முறை கணக்கில் சேர்கின்றன.',
    en: '{{count}} things were entered alike on two phones. For now each counts twice.',
  },
  twinsHint: {
    ta: 'இவை வேறு வேறு போன்களில் எழுதியவை. ஒன்றுதான் என்றால், முதல் பதிவு மட்டும் இருக்கும். மற்றதில் எழுதியவை அதில் சேரும்.',
    en: 'These were entered on different phones. If they are one, the first stays, with all that was recorded under either.',
  },
  oneEntry: { ta: 'ஒன்றுதான்', en: 'One entry' },
  twoEntry: { ta: 'வேறு வேறு', en: 'Two entries' },
  oneKept: { ta: 'ஒரே பதிவானது', en: 'Made one' },
  twoKept: { ta: 'இரண்டும் கணக்கில் இருக்கும்', en: 'Both stay in the book' },
  oneForAll: { ta: 'எல்லா ஜோடியும் ஒன்றுதான்', en: 'Every pair is one entry' },
  twoForAll: { ta: 'எல்லாமே வேறு வேறு', en: 'Every pair is two entries' },
  oneForAllQuestion: {
    ta: '{{number}} ஜோடியிலும் ஒன்றை மட்டும் வைக்கலாமா?',
    en: 'Keep one of each of the {{number}} pairs?',
  },
  twoForAllQuestion: {
    ta: '{{number}} ஜோடியிலும் இரண்டையும் வைக்கலாமா?',
    en: 'Keep both of each of the {{number}} pairs?',
  },
  allTwins: { ta: 'எல்லாவற்றையும் பார்', en: 'See them all' },
  noTwins: { ta: 'இரண்டு முறை எழுதியது எதுவும் இல்லை', en: 'Nothing is waiting for an answer' },

  nothingNew: { ta: 'பேக்கப்பில் புதிதாக எதுவும் இல்லை', en: 'The backup holds nothing new' },
  deletedSince: { ta: 'பேக்கப்புக்குப் பிறகு நீக்கியவை', en: 'Deleted since the backup' },
  deletedSinceHint: {
    ta: 'இவை பேக்கப்பில் உள்ளன. வேண்டியவற்றை மட்டும் திரும்பக் கொண்டுவாருங்கள்.',
    en: 'These are in the backup. They stay deleted unless you bring them back.',
  },
  allBack: { ta: 'எல்லாவற்றையும் கொண்டுவா', en: 'Bring all back' },
  allBackQuestion: { ta: 'எல்லாவற்றையும் திரும்பக் கொண்டுவரலாமா?', en: 'Bring all of them back?' },
  allBackHint: {
    ta: 'தவறாக எழுதி நீக்கியவையும் மீண்டும் கணக்கில் சேரும்.',
    en: 'Any that you deleted as mistakes will count again too.',
  },

  needsALook: { ta: 'சரிபார்க்க வேண்டியவை', en: 'Needs a look' },
  reviewNotice_one: {
    ta: '1 பதிவு தவறாகவோ இரண்டு முறையோ எழுதப்பட்டிருக்கலாம். சரிபாருங்கள்.',
    en: 'Needs a look: 1 entry may be wrong or counted twice.',
  },
  reviewNotice_other: {
    ta: '{{count}} பதிவுகள் தவறாகவோ இரண்டு முறையோ எழுதப்பட்டிருக்கலாம். சரிபாருங்கள்.',
    en: 'Needs a look: {{count}} entries may be wrong or counted twice.',
  },
  look: { ta: 'சரிபார்', en: 'Take a look' },
  reviewHint: {
    ta: 'தவறானதைத் திறந்து திருத்துங்கள். இரண்டு முறை எழுதியிருந்தால் மட்டும் ஒன்றை நீக்குங்கள்.',
    en: 'Open the wrong one and correct it. Delete one only if it was entered twice.',
  },
  bothRight: { ta: 'இரண்டும் சரி', en: 'Both are right' },
  itIsRight: { ta: 'இது சரி', en: 'It is right' },
  confirmed: { ta: 'இருப்பது போலவே இருக்கும்', en: 'Left as it is' },
  nothingToReview: { ta: 'சரிபார்க்க எதுவும் இல்லை', en: 'Nothing needs a look' },

  date_question: { ta: 'இன்றைய தேதி சரியா?', en: 'Is today’s date right?' },
  date_phoneSays: { ta: 'இந்த போன் காட்டும் தேதி', en: 'This phone says that today is' },
  date_lastWritten: { ta: 'சுவடியில் கடைசியாக எழுதியது: {{day}}', en: 'Your last entry was made on {{day}}.' },
  date_why: {
    ta: 'வட்டியும் பாக்கியும் இன்றைய தேதியை வைத்தே கணக்காகும். தேதி தவறானால் தொகையும் தவறாகும்.',
    en: 'Interest and dues are worked out from today’s date, so a wrong date gives wrong figures.',
  },
  date_right: { ta: 'ஆம், தேதி சரி', en: 'Yes, the date is right' },
  date_wrong: { ta: 'இல்லை, தேதி தவறு', en: 'No, the date is wrong' },
  date_howToFix: {
    ta: 'போனின் அமைப்புகளில் ‘தேதி & நேரம்’ திறந்து, சரியான தேதியை வையுங்கள். பிறகு இங்கே திரும்பி வாருங்கள். உங்கள் பதிவுகள் எதுவும் மாறவில்லை.',
    en: 'Open “Date & time” in the phone’s settings and set the right date. Then come back here. None of your records has changed.',
  },
  date_misdated: {
    ta: 'போனின் தேதி தவறாக இருந்தபோது எழுதியது. இதன் தேதி சரியா?',
    en: 'This was entered while the phone’s date was wrong. Is its date right?',
  },

  restartToUpdate: { ta: 'அப்டேட் செய்ய, செயலியை மீண்டும் தொடங்குங்கள்', en: 'Restart to update' },
  restart: { ta: 'மீண்டும் தொடங்கு', en: 'Restart now' },
};
