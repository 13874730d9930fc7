/** The currencies that Tamil families meet most, offered first, with their Tamil names. */
export const COMMON_CURRENCIES: Record<string, string> = {
  INR: 'இந்திய ரூபாய்',
  SGD: 'சிங்கப்பூர் வெள்ளி',
  AED: 'துபாய் திர்ஹாம்',
  MYR: 'மலேசிய ரிங்கிட்',
  LKR: 'இலங்கை ரூபாய்',
  SAR: 'சவூதி ரியால்',
  KWD: 'குவைத் தினார்',
  QAR: 'கத்தார் ரியால்',
  OMR: 'ஓமன் ரியால்',
  BHD: 'பஹ்ரைன் தினார்',
  USD: 'அமெரிக்க டாலர்',
  GBP: 'பிரிட்டன் பவுண்டு',
  EUR: 'யூரோ',
  CAD: 'கனடா டாலர்',
  AUD: 'ஆஸ்திரேலிய டாலர்',
};
