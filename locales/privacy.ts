// The privacy policy, for its screen and for the stores' listings (`npm run privacy`).
import type { IconName } from '@/constants/icons';
import type { Bilingual } from '@/types/phrase';

export const PRIVACY_POLICY: { icon: IconName; title: Bilingual; text: Bilingual }[] = [
  {
    icon: 'shield-checkmark',
    title: { ta: 'எதையும் சேகரிப்பது இல்லை', en: 'We collect nothing' },
    text: {
      ta: 'உங்கள் பதிவுகளும் போட்டோக்களும் உங்கள் போனிலேயே, பிறர் படிக்க முடியாதபடி பூட்டி வைக்கப்படும். எங்களால் அவற்றைப் பார்க்க முடியாது. சுவடியில் பயனர் கணக்கு, விளம்பரம், கண்காணிப்பு எதுவும் இல்லை.',
      en: 'Your records and photos are kept on your phone, encrypted. We cannot see them. Suvadi has no sign-in, no advertisements and no tracking.',
    },
  },
  {
    icon: 'share-social',
    title: { ta: 'அனுப்புவது நீங்கள் மட்டுமே', en: 'Only you send records' },
    text: {
      ta: 'பேக்கப் நீங்கள் சொல்லும் இடத்துக்கு மட்டுமே போகும். போன் இணைப்பில் பதிவுகள் நேராக மற்ற போனுக்குப் போகும். இரண்டும் பூட்டப்பட்டவை. நீங்கள் அனுப்பும் PDF, Excel ஃபைல், போட்டோ, செய்தி ஆகியவற்றைப் பெறும் யாரும் படிக்கலாம்.',
      en: 'A backup goes only where you choose, and a sync goes straight to the other phone. Both are encrypted. A PDF, spreadsheet, photo or message that you share can be read by whoever gets it.',
    },
  },
  {
    icon: 'phone-portrait',
    title: { ta: 'அனுமதிகள் எதற்கு?', en: 'What permissions are for' },
    text: {
      ta: 'கேமரா போட்டோ எடுக்கவும் QR ஸ்கேன் செய்யவும்; இருப்பிடம் பஞ்சாங்கத்துக்கு; அறிவிப்புகள் நினைவூட்டலுக்கு; வைஃபை போன் இணைப்புக்கு. எதையும் மறுக்கலாம். கைரேகையையும் முகத்தையும் போனே சரிபார்க்கும்; அவை சுவடிக்கு வருவதில்லை. இருப்பிடத்தை அறிய உங்கள் போன் Google அல்லது Apple சேவையை நாடலாம்; மாவட்டத்தைத் தேர்ந்தெடுத்தால் அது தேவையில்லை.',
      en: 'The camera is for photos and the QR code, location for the panchangam, notifications for reminders and Wi-Fi for sync. You may refuse any of them. The phone checks your fingerprint or face, and never shows it to Suvadi. To find your location the phone may ask Google or Apple; choosing a district avoids that.',
    },
  },
  {
    icon: 'refresh',
    title: { ta: 'புதிய பதிப்புகள்', en: 'Updates' },
    text: {
      ta: 'புதிய பதிப்பைத் தேடவும் இறக்கவும் மட்டுமே சுவடி இணையத்தைப் பயன்படுத்தும். அப்போது உங்கள் இணைய முகவரி (IP), Android அல்லது iPhone என்பது, செயலியின் பதிப்பு ஆகியவை சர்வருக்குத் தெரியும்; பதிவுகள் போவதில்லை. இதை அமைப்புகளில் நிறுத்தலாம். அதன் பிறகு, செயலி திறக்கத் தவறினால் மட்டுமே தேடும்.',
      en: 'Suvadi uses the internet only to look for and fetch a new version. The server then sees your IP address, whether the phone is an Android or an iPhone, and the app’s version, but no record. You can turn this off in Settings. It then looks only if the app fails to start.',
    },
  },
  {
    icon: 'trash',
    title: { ta: 'பதிவுகளை அழிப்பது', en: 'Deleting your records' },
    text: {
      ta: 'நீங்கள் அழிக்கும் வரை பதிவுகள் இருக்கும். அமைப்புகளில் எல்லாப் பதிவுகளையும் அழித்தாலோ, செயலியை நீக்கினாலோ, அவை இந்த போனிலிருந்து போய்விடும். அனுப்பிய அல்லது சேமித்த பேக்கப்பும் மற்ற போனில் உள்ளவையும் அழியாது.',
      en: 'Records stay until you delete them. Deleting all data in Settings, or uninstalling the app, removes them from the phone. Backups that were sent or saved, and the other phone’s records, remain.',
    },
  },
  {
    icon: 'chatbubble-ellipses',
    title: { ta: 'கேள்விகள்', en: 'Questions' },
    text: {
      ta: 'Play Store அல்லது App Store-இல் சுவடியின் பக்கத்தில் உள்ள முகவரிக்கு எழுதுங்கள்.',
      en: 'Write to the publisher at the address on Suvadi’s page in the Play Store or App Store.',
    },
  },
];
