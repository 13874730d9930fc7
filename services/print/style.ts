import { LIGHT } from '@/constants/theme';

/** The Tamil font's files, in base64. */
export type PrintoutFonts = Record<'regular' | 'bold', string>;

const face = (weight: number, file: string) =>
  `@font-face { font-family: Printout; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${file}); }`;

// A phone starts printing when the page has loaded, not its fonts, so the system's stand behind ours.
const FAMILY = "Printout, 'Noto Sans Tamil', 'Tamil Sangam MN', sans-serif";
const { band, tint, ink, soft, line, edge, sunken } = LIGHT;

export const printoutStyle = ({ regular, bold }: PrintoutFonts) => `
${face(400, regular)}
${face(700, bold)}
@page {
  size: A4;
  margin: 14mm 14mm 18mm;
  @bottom-left { content: 'சுவடி · Suvadi'; font: 700 9pt ${FAMILY}; color: ${band}; }
  @bottom-right { content: counter(page) ' / ' counter(pages); font: 9pt ${FAMILY}; color: ${soft}; }
}
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 10.5pt/1.5 ${FAMILY}; color: ${ink}; overflow-wrap: break-word; }
@media screen { body { max-width: 210mm; margin: auto; padding: 14mm; } }
header { display: flex; align-items: center; padding-bottom: 8pt; border-bottom: 2pt solid ${band}; }
header svg { flex: none; width: 38pt; height: 38pt; margin-right: 8pt; border-radius: 9pt; background: ${band}; }
header strong { flex: 1; font-size: 18pt; color: ${band}; }
header p { font-size: 12pt; font-weight: 700; text-align: right; color: ${band}; }
h1 { margin: 10pt 0 4pt; font-size: 16pt; }
small { display: block; font-size: 9pt; font-weight: 400; color: ${soft}; }
.fact { white-space: pre-line; }
.fact span { color: ${soft}; }
.figures { display: flex; flex-wrap: wrap; margin: 6pt -3pt 0; }
.figures p { flex: 1 1 30%; margin: 3pt; padding: 6pt 10pt; border-radius: 8pt; background: ${tint}; }
.figures b { font-size: 15pt; color: ${band}; }
table { width: 100%; margin-top: 14pt; border-spacing: 0; }
tr, .short { break-inside: avoid; }
th, td { padding: 3pt 6pt; text-align: left; vertical-align: top; }
td { border-bottom: 0.5pt solid ${line}; }
.title th { padding-left: 0; font-size: 12pt; color: ${band}; }
.title small { display: inline; margin-left: 8pt; }
.columns th { font-size: 9.5pt; color: ${band}; background: ${tint}; border-bottom: 1pt solid ${band}; }
.words { max-width: 60mm; }
.figure, .narrow { width: 1%; white-space: nowrap; }
.figure { padding-left: 16pt; text-align: right; }
.heading { break-after: avoid; }
.heading td { padding-top: 8pt; font-weight: 700; color: ${band}; border-bottom-color: ${edge}; }
.subtotal, .total { break-before: avoid; font-weight: 700; }
.subtotal td { background: ${sunken}; }
.total td { color: ${band}; background: ${tint}; border-top: 1pt solid ${band}; }
figure { break-before: page; }
figure img { display: block; max-width: 100%; max-height: 235mm; margin: 6pt auto 0; }
footer { margin-top: 12pt; break-inside: avoid; }
.signatures { display: flex; justify-content: space-between; }
.signatures p { width: 38%; margin-top: 44pt; padding-top: 3pt; border-top: 0.5pt solid ${edge}; text-align: center; color: ${soft}; }
`;
