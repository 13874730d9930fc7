export const importing = {
  title: { ta: 'ஃபைலிலிருந்து சேர்', en: 'Import' },
  action: { ta: 'ஃபைலிலிருந்து சேர்', en: 'Import from a file' },
  what: { ta: 'ஃபைலில் என்ன இருக்கிறது?', en: 'What is in the file?' },
  start: { ta: 'பழைய கணக்கைச் சேருங்கள்', en: 'Bring old records in' },
  hint_moi: {
    ta: 'பெயர், ஊர், தொகை என்று தலைப்பிட்ட Excel அல்லது CSV ஃபைலைத் தேர்ந்தெடுங்கள்.',
    en: 'Choose an Excel or CSV file with headings such as Name, Village and Amount.',
  },
  hint_people: {
    ta: 'போனிலிருந்து எடுத்த தொடர்புகள் ஃபைலை (.vcf), அல்லது பெயர், ஊர், போன் நம்பர் உள்ள Excel, CSV ஃபைலைத் தேர்ந்தெடுங்கள்.',
    en: 'Choose a phone’s contacts file (.vcf), or an Excel or CSV file with headings such as Name, Village and Phone.',
  },
  hint_transactions: {
    ta: 'வங்கி ஸ்டேட்மென்ட், வேறு செயலியின் கணக்கு அல்லது நீங்களே எழுதிய வரவு செலவு: Excel அல்லது CSV ஃபைலைத் தேர்ந்தெடுங்கள்.',
    en: 'Choose an Excel or CSV file: a bank or card statement, another app’s export, or a sheet of your own.',
  },
  promise: {
    ta: 'தலைப்புகள் தமிழிலோ ஆங்கிலத்திலோ இருக்கலாம். நீங்கள் சரிபார்த்த பிறகே சேரும்.',
    en: 'Headings can be in Tamil or English. Nothing is added until you have checked it.',
  },
  chooseFile: { ta: 'ஃபைலைத் தேர்ந்தெடு', en: 'Choose a file' },
  file: { ta: 'ஃபைல்', en: 'File' },
  sheet: { ta: 'எந்தத் தாள்?', en: 'Which sheet?' },
  sheetHint: { ta: 'ஒவ்வொரு தாளாகச் சேர்க்க வேண்டும்.', en: 'Sheets are imported one at a time.' },
  reading: { ta: 'ஃபைலைப் படிக்கிறது…', en: 'Reading the file…' },
  undoing: { ta: 'பழையபடி ஆக்குகிறது…', en: 'Undoing…' },
  adding: { ta: 'சேர்க்கிறது…', en: 'Adding…' },

  event: { ta: 'எந்த நிகழ்ச்சி?', en: 'Which function?' },
  eventsInFile: { ta: 'ஃபைலில் உள்ளபடி', en: 'As named in the file' },
  chooseEvent: { ta: 'இது எந்த நிகழ்ச்சியின் மொய் என்று தேர்ந்தெடுங்கள்.', en: 'Choose the function that this moi belongs to.' },
  account: { ta: 'எந்தக் கணக்கு?', en: 'Which account?' },
  chooseAccount: {
    ta: 'இது எந்தக் கணக்கின் ஸ்டேட்மென்ட் என்று தேர்ந்தெடுங்கள்.',
    en: 'Choose the account that this statement is for.',
  },
  heldIn: {
    ta: 'இதில் {{number}} வரிகள் ஏற்கெனவே இங்கே உள்ளன: {{name}}',
    en: '{{number}} of these rows are already in: {{name}}',
  },
  chooseThat: { ta: 'அதையே தேர்ந்தெடு', en: 'Choose that one' },

  toAdd: { ta: 'புதியவை', en: 'To add' },
  already: { ta: 'உள்ளவை', en: 'Already here' },
  unreadable: { ta: 'பிழை', en: 'Unreadable' },
  toUpdate: { ta: 'மாறுபவை', en: 'To update' },
  waiting: { ta: 'பதில் தேவை', en: 'To answer' },
  rowsToAdd: { ta: 'சேரப்போகும் வரிகள்', en: 'Rows to add' },
  known: { ta: 'உள்ள நபர்கள்', en: 'Known people' },
  newPeople: { ta: 'புதிய நபர்கள்', en: 'New people' },
  newCategories: { ta: 'புதிய வகைகள்', en: 'New categories' },
  newEvents: { ta: 'புதிய நிகழ்ச்சிகள்', en: 'New functions' },
  newAccounts: { ta: 'புதிய கணக்குகள்', en: 'New accounts' },
  inBook: { ta: 'சுவடியில்: {{person}}', en: 'In your book: {{person}}' },

  doubles: { ta: 'ஒரே பதிவா, இரண்டா?', en: 'One entry or two?' },
  fileSays: { ta: 'ஃபைலில், வரி {{line}}', en: 'In the file, line {{line}}' },
  bookSays: { ta: 'சுவடியில்', en: 'In your book' },
  verdict_same: { ta: 'ஒன்றுதான்: சுவடியில் உள்ளதே இருக்கட்டும்', en: 'One entry: keep the book’s' },
  verdict_corrected: { ta: 'ஒன்றுதான்: ஃபைலில் உள்ளபடி திருத்து', en: 'One entry: correct it from the file' },
  verdict_transfer: { ta: 'நம் வேறு கணக்குக்கு மாற்றிய பணம்', en: 'One transfer between my accounts' },
  verdict_separate: { ta: 'இரண்டும் வேறு வேறு', en: 'Two separate entries' },
  movesAccount: { ta: 'அது இந்த ஃபைலின் கணக்குக்கு மாறும்.', en: 'It moves to this file’s account.' },
  paysCredit: { ta: 'இந்தப் பணம் அவருடைய பாக்கியில் கழியும்.', en: 'This money comes off that person’s credit.' },
  restLikeliest: { ta: 'மீதி எல்லாவற்றுக்கும் முதல் பதில்', en: 'The first answer for all the rest' },
  restSeparate: { ta: 'மீதி எல்லாம் வேறு வேறு', en: 'The rest are separate entries' },
  mayBeHeld_one: { ta: '1 வரி ஏற்கெனவே சுவடியில் இருக்கலாம்', en: '1 row may be in your book already' },
  mayBeHeld_other: {
    ta: '{{count}} வரிகள் ஏற்கெனவே சுவடியில் இருக்கலாம்',
    en: '{{count}} rows may be in your book already',
  },
  waitingHint: {
    ta: 'பதில் சொல்லாத வரிகள் சேராது. இதே ஃபைலை மீண்டும் திறந்து பிறகு பதில் சொல்லலாம்.',
    en: 'Rows with no answer are left out. You can import the file again and answer later.',
  },
  addTheRest: { ta: 'மற்றவற்றை மட்டும் சேர்', en: 'Import only the others' },

  transfers: { ta: 'கணக்கு மாற்றிய பணமா?', en: 'Moved between your own accounts?' },
  transfersHint: {
    ta: 'நம் வேறு கணக்குக்கு மாற்றிய பணம் வரவிலும் செலவிலும் சேராது.',
    en: 'A transfer counts as neither income nor expense.',
  },
  rows_cash: { ta: 'ATM, ரொக்கம்: {{number}}', en: 'ATM and cash: {{number}}' },
  rows_wallet: { ta: 'வாலட்டில் போட்டது: {{number}}', en: 'Wallet top-ups: {{number}}' },
  rows_own: { ta: 'கார்டு பில், சொந்தக் கணக்கு: {{number}}', en: 'Card bills and own accounts: {{number}}' },
  noTransfer: { ta: 'இல்லை, வரவு செலவுதான்', en: 'No, income or expense' },
  transferWith: { ta: 'ஆம்: {{account}}', en: 'Yes: {{account}}' },
  markHint: {
    ta: 'கணக்கு மாற்றிய பணம் என்றால், அந்த வரியைத் தொடுங்கள்.',
    en: 'Tap a row if it is a transfer between your own accounts.',
  },
  unnamedAccount: { ta: 'வேறு கணக்கு', en: 'Another account' },

  questions: { ta: 'இவர் அவர்தானா?', en: 'Is this the same person?' },
  inFile: { ta: 'ஃபைலில் உள்ள பெயர்', en: 'As written in the file' },
  repeated: { ta: 'இந்த நிகழ்ச்சியில் {{times}} முறை வருகிறது', en: 'Written {{times}} times for this function' },
  onePerson: { ta: 'ஒரே நபர்', en: 'One person' },
  severalPeople: { ta: 'வெவ்வேறு நபர்கள்', en: 'Different people' },
  someoneElse: { ta: 'இவர் வேறு நபர்', en: 'Someone else' },
  restSame: { ta: 'மீதி எல்லாக் கேள்விக்கும் ‘ஆம்’', en: 'Yes to all the rest' },
  restApart: { ta: 'மீதி எல்லாம் வேறு நபர்', en: 'The rest are different people' },
  unanswered_one: { ta: '1 பெயருக்குப் பதில் சொல்லவில்லை', en: '1 name has no answer' },
  unanswered_other: { ta: '{{count}} பெயர்களுக்குப் பதில் சொல்லவில்லை', en: '{{count}} names have no answer' },
  unansweredHint: {
    ta: 'இவர்கள் தனித்தனி நபர்களாகச் சேர்வார்கள். ஒரே நபர் என்றால், பிறகு அவர் பெயரைத் திறந்து ஒன்றாக்கலாம்.',
    en: 'They will be added as separate people. You can merge two people later, from a person’s page.',
  },
  keepApart: { ta: 'தனித்தனியாகச் சேர்', en: 'Add as separate people' },

  columns: { ta: 'எந்தக் கட்டத்தில் என்ன?', en: 'Columns' },
  columnNumber: { ta: 'கட்டம் {{number}}', en: 'Column {{number}}' },
  columnsHint: { ta: 'தவறாக இருந்தால், தொட்டு மாற்றுங்கள்.', en: 'Tap one to correct it.' },
  leaveOut: { ta: 'வேண்டாம்', en: 'Leave out' },
  leftOut: { ta: 'இந்தக் கட்டங்கள் சேராது: {{columns}}', en: 'These columns are left out: {{columns}}' },
  guessed: { ta: '‘{{heading}}’ கட்டத்தை ‘{{column}}’ என்று படித்தது.', en: '“{{heading}}” was read as “{{column}}”.' },
  of_surname: { ta: 'பெயரின் மீதி', en: 'Rest of the name' },
  of_otherAccount: { ta: 'மாற்றிய மறு கணக்கு', en: 'Transfer’s other account' },
  missing: {
    ta: '‘{{column}}’ என்ற தலைப்பு கிடைக்கவில்லை. அது எந்தக் கட்டம் என்று தேர்ந்தெடுங்கள்.',
    en: 'No column is headed “{{column}}”. Choose the column that holds it.',
  },
  dayFirst: { ta: 'நாள் / மாதம்', en: 'Day / month' },
  monthFirst: { ta: 'மாதம் / நாள்', en: 'Month / day' },
  read_dayFirst: {
    ta: '{{cell}} போன்ற தேதிகளில் முதலில் வருவது நாள் என்று படித்தது.',
    en: 'Dates such as {{cell}} were read with the day first.',
  },
  read_monthFirst: {
    ta: '{{cell}} போன்ற தேதிகளில் முதலில் வருவது மாதம் என்று படித்தது.',
    en: 'Dates such as {{cell}} were read with the month first.',
  },
  unmarked_expense: {
    ta: 'வரவா செலவா என்று குறிக்காத தொகைகளைச் செலவு என்று படித்தது.',
    en: 'Amounts not marked as income or expense were read as expenses.',
  },
  unmarked_income: {
    ta: 'வரவா செலவா என்று குறிக்காத தொகைகளை வரவு என்று படித்தது.',
    en: 'Amounts not marked as income or expense were read as income.',
  },
  whichWay: { ta: 'இது வந்த மொய்யா, செய்த மொய்யா?', en: 'Was this moi received or given?' },
  doubtfulTotal: {
    ta: 'இது மொத்தமா, பதிவா என்று தெரியவில்லை. பதிவு என்றால், முதல் சொல்லை மாற்றுங்கள்.',
    en: 'This may be a total or a record. If it is a record, change its first word.',
  },
  wrongTotal: {
    ta: 'ஃபைலில் எழுதியுள்ள மொத்தம் {{stated}}. ஆனால் வரிகளைக் கூட்டினால் {{added}} வருகிறது.',
    en: 'The file’s own total is {{stated}}, but its rows add up to {{added}}.',
  },
  unreadAmounts: {
    ta: '‘{{column}}’ கட்டத்தில் உள்ள எண்கள் சேராது. அவை தொகை என்றால், கீழே கட்டங்களைச் சரிபாருங்கள்.',
    en: 'The figures under “{{column}}” are left out. If they are amounts, check the columns.',
  },
  undated: {
    ta: 'தேதி இல்லாத வரிகளில் ({{number}}) முந்தைய வரியின் தேதி போடப்பட்டது.',
    en: 'Rows with no date ({{number}}) took the date of the row above.',
  },
  summedRow: {
    ta: 'வரி {{line}} மற்ற வரிகளின் மொத்தம் போல் இருப்பதால் சேராது: {{row}}',
    en: 'Line {{line}} looks like the total of other rows, and is left out: {{row}}',
  },
  keepRow: { ta: 'இது மொத்தம் இல்லை, சேர்', en: 'It is not a total: add it' },
  keptSum: {
    ta: 'வரி {{line}}: தொகை, மேலே உள்ளவற்றின் மொத்தத்துக்குச் சமம். இதுவும் சேரும். மொத்தம் என்றால் ஃபைலில் நீக்குங்கள்: {{row}}',
    en: 'Line {{line}} equals the sum of the rows above it, and is added too. If it is a total, remove it from the file: {{row}}',
  },
  notInBook: {
    ta: 'இவை சுவடியில் இல்லாததால், வரிகள் இவற்றோடு இணையாமல் சேரும்: {{names}}',
    en: 'These are not in your book, so their rows are added without them: {{names}}',
  },

  problems: { ta: 'படிக்க முடியாத வரிகள்', en: 'Unreadable rows' },
  problemsHint: {
    ta: 'இவை சேராது. ஃபைலில் திருத்திவிட்டு மீண்டும் சேர்த்தால், விடுபட்டவை மட்டும் சேரும்.',
    en: 'These are left out. Correct them in the file and import it again: only they will be added.',
  },
  line: { ta: 'வரி {{line}}', en: 'Line {{line}}' },
  emptyCell: { ta: '{{column}}: காலியாக இருக்கிறது.', en: '{{column}} is empty.' },
  badCell: { ta: '{{column}}: ‘{{cell}}’ புரியவில்லை.', en: '{{column}}: “{{cell}}” cannot be read.' },
  longCell: { ta: '{{column}}: {{most}} எழுத்துகளை விட நீளம்.', en: '{{column}} is longer than {{most}} characters.' },
  manyPlaces: {
    ta: '{{column}}: ‘{{cell}}’. புள்ளிக்குப் பிறகு {{places}} இலக்கங்கள் வரைதான் இருக்கலாம்.',
    en: '{{column}}: “{{cell}}” has more than {{places}} digits after the point.',
  },
  signedAmount: {
    ta: '{{column}}: ‘{{cell}}’. இங்கே கழித்தல் குறி வரக்கூடாது.',
    en: '{{column}}: “{{cell}}” cannot be below zero here.',
  },
  futureDate: { ta: '{{column}}: ‘{{cell}}’ இன்னும் வரவில்லை.', en: '{{column}}: “{{cell}}” has not come yet.' },
  partsDiffer: {
    ta: 'ரொக்கத்தையும் ஆன்லைன் தொகையையும் கூட்டினால் தொகையோடு பொருந்தவில்லை. முழுத் தொகையை ஒரே கட்டத்தில் எழுதுங்கள்.',
    en: 'Cash and online do not add up to the amount. Put the whole gift in one column.',
  },
  noAmount: { ta: 'தொகை இல்லை.', en: 'There is no amount.' },
  secondAmount: {
    ta: '{{column}}: ‘{{cell}}’ இரண்டாவது தொகை. முழுத் தொகையை ஒரே கட்டத்தில் எழுதுங்கள்.',
    en: '{{column}}: “{{cell}}” is a second amount. Put the whole gift in one column.',
  },
  failedRow: {
    ta: '{{column}}: ‘{{cell}}’. இந்தப் பணம் கைமாறவில்லை.',
    en: '{{column}}: “{{cell}}”. This payment did not go through.',
  },
  noGift: { ta: 'தொகை, பொருள், தங்கம் எதுவும் இல்லை.', en: 'There is no amount, item or gold.' },
  extraCells: {
    ta: 'கட்டங்கள் தலைப்புகளோடு பொருந்தவில்லை. தொகையிலோ பெயரிலோ உள்ள கமாவை நீக்குங்கள்.',
    en: 'The cells do not line up with the headings. Remove any comma inside an amount or a name.',
  },
  sideBySide: {
    ta: 'இரண்டு பட்டியல்கள் அருகருகே உள்ளன. இரண்டாவதை முதல் பட்டியலுக்குக் கீழே மாற்றுங்கள்.',
    en: 'Two lists stand side by side. Move the second one under the first.',
  },
  totalRow: {
    ta: '‘{{cell}}’ என்பது மொத்தம் அல்லது இருப்பு போல் தெரிகிறது. உண்மையான வரவு செலவு என்றால், வேறு சொல்லில் எழுதுங்கள்.',
    en: '“{{cell}}” looks like a total or a balance. If it is real income or expense, word it differently.',
  },
  lostLetters: {
    ta: '{{column}}: சேமித்தபோது எழுத்துகள் ‘???’ ஆகிவிட்டன. மூல ஃபைலை ‘CSV UTF-8’ அல்லது .xlsx ஆகச் சேமியுங்கள்.',
    en: '{{column}}: the letters became “???” on saving. Save the original as “CSV UTF-8” or .xlsx.',
  },
  lostDigits: {
    ta: '{{column}}: ‘{{cell}}’ என்று சுருங்கிவிட்டது. மூல ஃபைலை .xlsx ஆகச் சேமியுங்கள்.',
    en: '{{column}}: it was shortened to “{{cell}}” on saving. Save the original as .xlsx.',
  },

  notText: {
    ta: 'இந்த ஃபைலைப் படிக்க முடியவில்லை. Excel அல்லது Google Sheets செயலியில் திறந்து, கடவுச்சொல் இல்லாமல் ‘Excel (.xlsx)’ அல்லது ‘CSV UTF-8’ ஆகச் சேமியுங்கள்.',
    en: 'This file cannot be read. Open it in Excel or Google Sheets and save it again as “Excel (.xlsx)” or “CSV UTF-8”, with no password.',
  },
  emptyFile: { ta: 'இந்த ஃபைலில் எதுவும் இல்லை.', en: 'This file is empty.' },
  badContact: {
    ta: 'தொடர்பு எண் {{number}} சரியாக இல்லை. போனிலிருந்து தொடர்புகளை மீண்டும் ஃபைலாக எடுங்கள்.',
    en: 'Contact {{number}} in this file is damaged. Export the contacts from the phone again.',
  },
  cashBookFile: {
    ta: 'இது பணப் புத்தகம். இதில் உள்ள கடன்களும் வரவு செலவாகச் சேர்ந்துவிடும். வரவு செலவுப் பட்டியலின் ஃபைலைத் தேர்ந்தெடுங்கள்.',
    en: 'This is a cash book, whose loans would become income and expenses. Choose an export of the transactions instead.',
  },
  strayQuote: {
    ta: 'வரி {{line}}: ஒரு மேற்கோள் குறி (") தனியாக நிற்கிறது. அதை நீக்கிவிட்டு மீண்டும் முயற்சி செய்யுங்கள்.',
    en: 'Line {{line}} has a stray quotation mark ("). Remove it and try again.',
  },
  tooLarge: {
    ta: 'இந்த ஃபைல் மிகப் பெரியது. {{rows}} வரிகள், {{cells}} கட்டங்கள், {{size}} MB (Excel ஃபைலை விரித்தால் {{unpacked}} MB) வரைதான் இருக்கலாம். சிறு ஃபைல்களாகப் பிரியுங்கள்.',
    en: 'This file is too large. The limits are {{rows}} rows, {{cells}} cells, and {{size}} MB ({{unpacked}} MB for a workbook once unpacked). Split it into smaller files.',
  },

  add_one: { ta: '1 பதிவைச் சேர்', en: 'Import 1 record' },
  add_other: { ta: '{{number}} பதிவுகளைச் சேர்', en: 'Import {{number}} records' },
  nothingNew: { ta: 'இந்த ஃபைலில் புதிதாகச் சேர்க்க எதுவும் இல்லை.', en: 'There is nothing new to add from this file.' },
  anotherFile: { ta: 'வேறு ஃபைலைத் தேர்ந்தெடு', en: 'Choose another file' },
  added_one: { ta: '1 பதிவு சேர்ந்தது', en: '1 record imported' },
  added_other: { ta: '{{number}} பதிவுகள் சேர்ந்தன', en: '{{number}} records imported' },
  addedHint: {
    ta: 'தவறான ஃபைல் என்றால், இந்தப் பக்கத்தை விட்டுப் போகும் முன் பழையபடி ஆக்குங்கள்.',
    en: 'If this was the wrong file, undo it before you leave this page.',
  },
  done: { ta: 'முடிந்தது', en: 'Done' },
};
