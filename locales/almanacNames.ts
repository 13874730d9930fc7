import type { ElementName } from '@/rules/almanac';
import type { Bilingual } from '@/types/phrase';

/** Gives the name for a number that counts from 1. */
function names(tamil: string, english: string, between = /\s+/) {
  const [ta, en] = [tamil.split(between), english.split(between)];
  return (number: number): Bilingual => ({ ta: ta[number - 1] ?? '', en: en[number - 1] ?? '' });
}

export const tamilMonthName = names(
  'சித்திரை வைகாசி ஆனி ஆடி ஆவணி புரட்டாசி ஐப்பசி கார்த்திகை மார்கழி தை மாசி பங்குனி',
  'Chithirai Vaikasi Aani Aadi Aavani Purattasi Aippasi Karthigai Margazhi Thai Maasi Panguni',
);
/** Short enough for a calendar cell. */
export const shortTamilMonthName = names(
  'சித் வை ஆனி ஆடி ஆவ புர ஐப் கார் மார் தை மாசி பங்',
  'Chit Vai Aani Aadi Aav Pur Aip Kar Mrg Thai Maa Pan',
);
export const tamilYearName = names(
  `பிரபவ விபவ சுக்ல பிரமோதூத பிரசோற்பத்தி ஆங்கீரச ஸ்ரீமுக பவ யுவ தாது
  ஈஸ்வர வெகுதானிய பிரமாதி விக்ரம விஷு சித்ரபானு சுபானு தாரண பார்த்திப விய
  சர்வஜித் சர்வதாரி விரோதி விக்ருதி கர நந்தன விஜய ஜய மன்மத துர்முகி
  ஹேவிளம்பி விளம்பி விகாரி சார்வரி பிலவ சுபகிருது சோபகிருது குரோதி விசுவாவசு பராபவ
  பிலவங்க கீலக சௌம்ய சாதாரண விரோதகிருது பரிதாபி பிரமாதீச ஆனந்த ராட்சச நள
  பிங்கள காளயுக்தி சித்தார்த்தி ரௌத்ரி துர்மதி துந்துபி ருத்ரோத்காரி ரக்தாட்சி குரோதன அட்சய`,
  `Prabhava Vibhava Sukla Pramodhootha Prajorpathi Angirasa Srimukha Bhava Yuva Dhathu
  Eswara Vehudhanya Pramathi Vikrama Vishu Chitrabhanu Subhanu Tharana Parthiba Viya
  Sarvajith Sarvadhari Virodhi Vikruthi Kara Nandana Vijaya Jaya Manmatha Durmukhi
  Hevilambi Vilambi Vikari Sarvari Plava Subhakrithu Sobhakrithu Krodhi Visuvavasu Parabhava
  Plavanga Keelaka Saumya Sadharana Virodhikrithu Paridhavi Pramadheesa Ananda Rakshasa Nala
  Pingala Kalayukthi Siddharthi Raudri Durmathi Dundubhi Rudhrodgari Raktakshi Krodhana Akshaya`,
);
export const rasiName = names(
  'மேஷம் ரிஷபம் மிதுனம் கடகம் சிம்மம் கன்னி துலாம் விருச்சிகம் தனுசு மகரம் கும்பம் மீனம்',
  'Mesham Rishabam Mithunam Kadagam Simmam Kanni Thulam Viruchigam Dhanusu Magaram Kumbam Meenam',
);
export const starName = names(
  `அஸ்வினி பரணி கிருத்திகை ரோகிணி மிருகசீரிஷம் திருவாதிரை புனர்பூசம் பூசம் ஆயில்யம்
  மகம் பூரம் உத்திரம் அஸ்தம் சித்திரை சுவாதி விசாகம் அனுஷம் கேட்டை
  மூலம் பூராடம் உத்திராடம் திருவோணம் அவிட்டம் சதயம் பூரட்டாதி உத்திரட்டாதி ரேவதி`,
  `Aswini Bharani Krithigai Rohini Mirugaseerisham Thiruvathirai Punarpoosam Poosam Ayilyam
  Magam Pooram Uthiram Hastham Chithirai Swathi Visakam Anusham Kettai
  Moolam Pooradam Uthiradam Thiruvonam Avittam Sadayam Poorattathi Uthirattathi Revathi`,
);
const yogamName = names(
  `விஷ்கம்பம் பிரீதி ஆயுஷ்மான் சௌபாக்கியம் சோபனம் அதிகண்டம் சுகர்மம் திருதி சூலம்
  கண்டம் விருத்தி துருவம் வியாகாதம் ஹர்ஷணம் வஜ்ரம் சித்தி வியதீபாதம் வரியான்
  பரிகம் சிவம் சித்தம் சாத்தியம் சுபம் சுப்பிரம் பிராம்யம் ஐந்திரம் வைதிருதி`,
  `Vishkambam Preethi Ayushman Saubhagyam Sobhanam Athigandam Sukarmam Dhrithi Soolam
  Gandam Vriddhi Dhruvam Vyagatham Harshanam Vajram Siddhi Vyatheepatham Variyan
  Parigam Sivam Siddham Sadhyam Subham Subhram Brahmyam Aindram Vaidhrithi`,
);
export const tharaiName = names(
  'ஜென்ம, சம்பத், விபத், க்ஷேம, பிரத்யக், சாதன, நைதன, மித்ர, பரம மித்ர',
  'Janma, Sampath, Vipath, Kshema, Prathyak, Sadhana, Naidhana, Mithra, Parama Mithra',
  /, /,
);
const tithis = names(
  `பிரதமை துவிதியை திருதியை சதுர்த்தி பஞ்சமி சஷ்டி சப்தமி அஷ்டமி நவமி தசமி
  ஏகாதசி துவாதசி திரயோதசி சதுர்த்தசி பௌர்ணமி அமாவாசை`,
  `Prathamai Dwithiyai Thrithiyai Chathurthi Panchami Sashti Sapthami Ashtami Navami Dasami
  Ekadasi Dwadasi Thrayodasi Chathurdasi Pournami Amavasai`,
);
const karanams = names(
  'பவம் பாலவம் கௌலவம் தைதுலம் கரசை வனசை பத்திரை சகுனி சதுஷ்பாதம் நாகவம் கிம்ஸ்துக்னம்',
  'Bavam Balavam Kaulavam Thaithulam Karasai Vanasai Bhadrai Sakuni Chathushpadam Nagavam Kimsthugnam',
);

export const ELEMENT_NAMES: Record<ElementName, (number: number) => Bilingual> = {
  // Both fortnights share their first fourteen names.
  tithi: (number) => tithis(number === 30 ? 16 : ((number - 1) % 15) + 1),
  nakshatra: starName,
  yogam: yogamName,
  // Seven take turns through the month, and four stand around the new moon.
  karanam: (number) => karanams(number === 1 ? 11 : number > 57 ? number - 50 : ((number - 2) % 7) + 1),
  moonRasi: rasiName,
};
