// Tamil Nadu's public holidays. docs/almanac.md gives the sources, and how to add a year.
export const HOLIDAY_YEARS = { first: 2025, lastGazetted: 2026, last: 2030 };

/** `dates` has a month and day for each year. `festival` is its name in rules/almanac/festivals.ts. */
export const HOLIDAYS = [
  { dates: '01-01 01-01 01-01 01-01 01-01 01-01', ta: 'ஆங்கிலப் புத்தாண்டு', en: "New Year's Day" },
  { dates: '01-14 01-15 01-15 01-15 01-14 01-15', ta: 'பொங்கல்', en: 'Pongal', festival: 'pongal' },
  {
    dates: '01-15 01-16 01-16 01-16 01-15 01-16',
    ta: 'மாட்டுப் பொங்கல் (திருவள்ளுவர் தினம்)',
    en: 'Mattu Pongal (Thiruvalluvar Day)',
    festival: 'mattuPongal',
  },
  {
    dates: '01-16 01-17 01-17 01-17 01-16 01-17',
    ta: 'காணும் பொங்கல் (உழவர் திருநாள்)',
    en: 'Kaanum Pongal (Uzhavar Thirunal)',
    festival: 'kaanumPongal',
  },
  { dates: '01-26 01-26 01-26 01-26 01-26 01-26', ta: 'குடியரசு தினம்', en: 'Republic Day' },
  { dates: '02-11 02-01 01-22 02-09 01-30 01-20', ta: 'தைப்பூசம்', en: 'Thai Poosam', festival: 'thaiPoosam' },
  {
    dates: '03-30 03-19 04-07 03-27 04-14 04-03',
    ta: 'தெலுங்கு வருடப் பிறப்பு',
    en: 'Telugu New Year',
    festival: 'ugadi',
  },
  { dates: '03-31 03-21 03-10 02-27 02-15 02-05', ta: 'ரம்ஜான்', en: 'Ramzan' },
  {
    dates: '04-01 04-01 04-01 04-01 04-01 04-01',
    ta: 'ஆண்டுக் கணக்கு முடிவு (வங்கிகளுக்கு மட்டும்)',
    en: 'Annual closing of accounts (banks only)',
  },
  { dates: '04-10 03-31 04-19 04-07 04-26 04-16', ta: 'மகாவீரர் ஜெயந்தி', en: 'Mahaveer Jayanthi' },
  { dates: '04-14 04-14 04-14 04-14 04-14 04-14', ta: 'டாக்டர் அம்பேத்கர் பிறந்தநாள்', en: "Dr. Ambedkar's Birthday" },
  {
    dates: '04-14 04-14 04-14 04-14 04-14 04-14',
    ta: 'தமிழ்ப் புத்தாண்டு',
    en: 'Tamil New Year',
    festival: 'tamilNewYear',
  },
  { dates: '04-18 04-03 03-26 04-14 03-30 04-19', ta: 'புனித வெள்ளி', en: 'Good Friday' },
  { dates: '05-01 05-01 05-01 05-01 05-01 05-01', ta: 'மே தினம்', en: 'May Day' },
  { dates: '06-07 05-28 05-17 05-06 04-25 04-14', ta: 'பக்ரீத்', en: 'Bakrid' },
  { dates: '07-06 06-26 06-16 06-04 05-24 05-13', ta: 'மொகரம்', en: 'Muharram' },
  { dates: '08-15 08-15 08-15 08-15 08-15 08-15', ta: 'சுதந்திர தினம்', en: 'Independence Day' },
  {
    dates: '08-16 09-04 08-25 08-13 09-01 08-21',
    ta: 'கிருஷ்ண ஜெயந்தி',
    en: 'Krishna Jayanthi',
    festival: 'krishnaJayanthi',
  },
  {
    dates: '08-27 09-14 09-04 08-23 09-11 09-01',
    ta: 'விநாயகர் சதுர்த்தி',
    en: 'Vinayakar Chathurthi',
    festival: 'vinayakarChathurthi',
  },
  { dates: '09-05 08-26 08-15 08-04 07-25 07-14', ta: 'மிலாது நபி', en: 'Milad-un-Nabi' },
  { dates: '10-01 10-19 10-08 09-26 10-15 10-05', ta: 'ஆயுத பூஜை', en: 'Ayutha Pooja', festival: 'ayudhaPooja' },
  { dates: '10-02 10-02 10-02 10-02 10-02 10-02', ta: 'காந்தி ஜெயந்தி', en: 'Gandhi Jayanthi' },
  { dates: '10-02 10-20 10-09 09-27 10-16 10-06', ta: 'விஜயதசமி', en: 'Vijaya Dasami', festival: 'vijayadasami' },
  { dates: '10-20 11-08 10-28 10-17 11-05 10-26', ta: 'தீபாவளி', en: 'Deepavali', festival: 'deepavali' },
  { dates: '12-25 12-25 12-25 12-25 12-25 12-25', ta: 'கிறிஸ்துமஸ்', en: 'Christmas' },
];
