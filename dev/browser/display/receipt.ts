const ENTRIES = [
  ['No.', 'JL 2041'],
  ['Article', 'Gold chain, 22 ct'],
  ['Gross weight', '24.300 g'],
  ['Net weight', '24.000 g'],
  ['Amount lent', 'Rs. 80,000'],
  ['Interest', '9% a year'],
  ['Period', '12 months'],
] as const;

const SMALL_PRINT = [
  '1. The article is given back only against this receipt.',
  '2. Interest is counted by the day, on the amount still owed.',
  '3. An article that is not redeemed in time may be sold after notice.',
  '4. Tell the branch at once if this receipt is lost.',
  'A made-up receipt, for trying the app.',
];

/** Draws a pledge receipt on a table, as a five-megapixel camera would see it. */
export function drawReceipt(canvas: HTMLCanvasElement) {
  const pen = Object.assign(canvas, { width: 1920, height: 2560 }).getContext('2d')!;
  function box(fillStyle: string, ...place: [number, number, number, number]) {
    Object.assign(pen, { fillStyle }).fillRect(...place);
  }
  function write(text: string, x: number, y: number, font: string, textAlign = 'left', fillStyle = '#1f2937') {
    Object.assign(pen, { font, textAlign, fillStyle }).fillText(text, x, y);
  }

  box('#7c5a3c', 0, 0, 1920, 2560);
  pen.translate(215, 170);
  pen.rotate(0.015);
  box('#fbf6e6', 0, 0, 1520, 2200);
  write('CO-OPERATIVE BANK', 760, 200, 'bold 104px serif', 'center', '#7f1d1d');
  write('Jewel loan receipt', 760, 320, '72px serif', 'center');
  box('#7f1d1d', 100, 380, 1320, 8);
  ENTRIES.forEach(([label, value], index) => {
    const y = 530 + index * 150;
    write(label, 100, y, '60px serif');
    write(value, 1420, y, 'italic 72px serif', 'right', '#1e3a8a');
    box('#d6cfb8', 100, y + 40, 1320, 3);
  });
  SMALL_PRINT.forEach((line, index) => write(line, 100, 1620 + index * 48, '28px sans-serif'));
  box('#1f2937', 1000, 2020, 420, 3);
  write('Manager', 1210, 2080, '48px serif', 'center');
}
