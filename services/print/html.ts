// The one place where a printout becomes markup. Every phrase passes through `text`, which escapes it.
import { MARK_SVG } from '@/constants/mark';
import type { Words } from '@/locales/words';
import { jpegAddress } from '@/rules/photos';
import type { Day } from '@/types/calendar';
import type { Phrase } from '@/types/phrase';

import type { Printout, PrintoutColumn, PrintoutRow, PrintoutTable } from './printout';
import { printoutStyle, type PrintoutFonts } from './style';

const NOTHING_FROM_OUTSIDE = "default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:";

/** A table of so few rows is kept on one page. */
const SHORT_TABLE = 14;

const tag = (name: string, content: string | string[], look?: string) =>
  `<${name}${look ? ` class="${look}"` : ''}>${[content].flat().join('')}</${name}>`;

export function printoutHtml(printout: Printout, { say, lang }: Words, today: Day, fonts: PrintoutFonts) {
  const text = (phrase?: Phrase) => say(phrase).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
  const small = (phrase?: Phrase) => (say(phrase) ? tag('small', text(phrase)) : '');

  function row(columns: PrintoutColumn[], { cells, look }: PrintoutRow) {
    if (look === 'heading') return tag('tr', `<td colspan="${columns.length}">${text(cells[0])}</td>`, look);
    const cell = (column: PrintoutColumn, index: number) => tag('td', text(cells[index]), column.look ?? 'words');
    return tag('tr', columns.map(cell), look);
  }

  // The title is part of the head, so that every page says what it is and whose.
  function table({ title, columns, rows }: PrintoutTable) {
    const named = `<th colspan="${columns.length}">${text(title)}${small(printout.subject)}</th>`;
    const headings = columns.map(({ heading, look }) => tag('th', text({ key: heading }), look));
    const body = rows.map((each) => row(columns, each));
    return tag(
      'table',
      [tag('thead', [tag('tr', named, 'title'), tag('tr', headings, 'columns')]), tag('tbody', body)],
      rows.length <= SHORT_TABLE ? 'short' : undefined,
    );
  }

  const title: Phrase = { key: printout.title };
  const printed = small({ key: 'printing.printedOn', values: { day: { day: today } } });
  const facts = (printout.facts ?? [])
    .filter(({ value }) => say(value))
    .map(({ label, value }) => tag('p', [tag('span', `${text({ key: label })}: `), text(value)], 'fact'));
  const figures = printout.figures.map(({ label, value }) => tag('p', [small(label), tag('b', text(value))]));
  const tables = printout.tables.filter(({ rows }) => rows.length > 0).map(table);
  const signatures = (printout.signatures ?? []).map((key) => tag('p', text({ key })));
  const photos = (printout.photos ?? []).map((jpeg, index, { length: total }) => {
    const caption: Phrase = [printout.subject, { key: 'photos.numbered', values: { number: index + 1, total } }];
    return tag('figure', [tag('figcaption', small(caption)), `<img alt="" src="${text(jpegAddress(jpeg))}">`]);
  });

  return `<!doctype html>
<html lang="${lang}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${NOTHING_FROM_OUTSIDE}">
${tag('title', text([title, printout.subject]))}
${tag('style', printoutStyle(fonts))}
</head>
<body>
${tag('header', [MARK_SVG, tag('strong', text({ key: 'common.appName' })), tag('p', [text(title), printed])])}
${tag('h1', text(printout.subject))}
${facts.join('')}
${tag('div', figures, 'figures')}
${tables.join('\n') || tag('p', text({ key: 'printing.nothing' }))}
${tag('footer', [small(printout.footnote), tag('div', signatures, 'signatures')])}
${photos.join('')}
</body>
</html>`;
}
