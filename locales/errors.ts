export const errors = {
  required: { ta: 'இதை நிரப்புங்கள்.', en: 'Fill this in.' },
  choose: { ta: 'ஒன்றைத் தேர்ந்தெடுங்கள்.', en: 'Choose one.' },
  chooseDate: { ta: 'தேதியைத் தேர்ந்தெடுங்கள்.', en: 'Choose a date.' },
  amount: {
    ta: 'இந்தத் தொகை புரியவில்லை. 1,250 அல்லது 12.50 என்பது போல எழுதுங்கள்.',
    en: 'This amount cannot be read. Write it like 1,250 or 12.50.',
  },
  number: {
    ta: 'இந்த எண் புரியவில்லை. கழித்தல் குறி இல்லாமல், 4 அல்லது 4.5 என்பது போல எழுதுங்கள்.',
    en: 'This number cannot be read. Write it like 4 or 4.5, with no minus sign.',
  },
  whole: { ta: 'முழு எண்ணாக எழுதுங்கள்.', en: 'Enter a whole number.' },
  zero: { ta: 'பூஜ்ஜியத்தை விட அதிகமாக இருக்க வேண்டும்.', en: 'It must be more than zero.' },
  places: {
    ta: 'புள்ளிக்குப் பிறகு {{places}} இலக்கங்கள் வரைதான் இருக்கலாம்.',
    en: 'Use at most {{places}} digits after the point.',
  },
  between: { ta: '{{least}} முதல் {{most}} வரை இருக்க வேண்டும்.', en: 'It must be from {{least}} to {{most}}.' },
  tooLong: {
    ta: 'மிக நீளமாக இருக்கிறது. {{most}} எழுத்துகள் வரை எழுதலாம்.',
    en: 'This is too long. The limit is {{most}} characters.',
  },
  dateRange: { ta: '1900 முதல் 2100 வரையிலான தேதியைத் தேர்ந்தெடுங்கள்.', en: 'Choose a date from 1900 to 2100.' },
  future: { ta: 'இந்தத் தேதி இன்னும் வரவில்லை.', en: 'This date has not come yet.' },
  unstorable: {
    ta: 'எழுதியது மிகப் பெரிதாகவோ தவறாகவோ இருக்கிறது. எதுவும் சேமிக்கப்படவில்லை.',
    en: 'What you wrote is too large, or is not right. Nothing was saved.',
  },
  notDue: { ta: 'இது ஏற்கெனவே பதிவாகிவிட்டது, அல்லது மாறிவிட்டது.', en: 'This has already been recorded, or has changed.' },
  gone: { ta: 'இந்தப் பதிவு நீக்கப்பட்டுவிட்டது.', en: 'This record has been deleted.' },
  otherCategory: {
    ta: 'வகை போடாத பதிவுகள் இதில்தான் சேரும். அதனால் இதை நீக்க முடியாது.',
    en: 'Entries with no category go here, so it cannot be deleted.',
  },
  categoryInUse: {
    ta: 'இந்த வகையில் பதிவுகள் இருப்பதால், வரவா செலவா என்பதை மாற்ற முடியாது.',
    en: 'This category has entries, so it cannot change between income and expense.',
  },
  diskFull: {
    ta: 'போனில் இடம் இல்லாததால் சேமிக்க முடியவில்லை. கொஞ்சம் இடம் காலி செய்துவிட்டு மீண்டும் முயற்சி செய்யுங்கள்.',
    en: 'The phone is full, so this was not saved. Free some space and try again.',
  },
  unexpected: {
    ta: 'இதைச் செய்ய முடியவில்லை. உங்கள் பதிவுகள் மாறவில்லை. மீண்டும் முயற்சி செய்யுங்கள்.',
    en: 'That did not work. Your records are unchanged. Please try again.',
  },
  screenFailed: { ta: 'இந்தப் பக்கத்தைத் திறக்க முடியவில்லை', en: 'This page could not be opened' },
  keyBusy: {
    ta: 'பதிவுகளின் சாவியை போன் இப்போது தரவில்லை. போனை அணைத்து, மீண்டும் இயக்கி முயற்சி செய்யுங்கள்.',
    en: 'The phone did not hand over the key to your records. Restart the phone and try again.',
  },
  keyLost: {
    ta: 'பதிவுகள் இந்த போனில் இருக்கின்றன; ஆனால் அவற்றைத் திறக்கும் சாவி போனில் இல்லை.',
    en: 'Your records are on this phone, but the phone no longer has the key that opens them.',
  },
  notEncrypted: {
    ta: 'செயலியின் இந்தப் பதிப்பால் பதிவுகளைப் பூட்டி வைக்க முடியாது. சுவடியின் சரியான பதிப்பை இன்ஸ்டால் செய்யுங்கள்.',
    en: 'This build of the app cannot encrypt your records. Install a proper build of Suvadi.',
  },
  updateFirst: { ta: 'முதலில் செயலியை அப்டேட் செய்யுங்கள்', en: 'Update the app first' },
};
