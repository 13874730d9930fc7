// The one place where a paper becomes markup. Every phrase passes through `text`, which escapes it.
import { MARK_SVG } from '@/constants/mark';
import type { Words } from '@/locales/words';
import type { Day } from '@/types/calendar';
import type { Phrase } from '@/types/phrase';

import type { Paper, PaperColumn, PaperRow, PaperTable } from './paper';
import { paperStyle, type PaperFonts } from './style';

const NOTHING_FROM_OUTSIDE = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

/** A table of so few rows is kept on one page. */
const SHORT_TABLE = 14;

const tag = (name: string, content: string | string[], look?: string) =>
  `<${name}${look ? ` class="${look}"` : ''}>${[content].flat().join('')}</${name}>`;

export function paperHtml(paper: Paper, { say, lang }: Words, today: Day, fonts: PaperFonts) {
  const text = (phrase?: Phrase) => say(phrase).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
  const small = (phrase?: Phrase) => (say(phrase) ? tag('small', text(phrase)) : '');

  function row(columns: PaperColumn[], { cells, look }: PaperRow) {
    if (look === 'heading') return tag('tr', `<td colspan="${columns.length}">${text(cells[0])}</td>`, look);
    const cell = (column: PaperColumn, index: number) => tag('td', text(cells[index]), column.look ?? 'words');
    return tag('tr', columns.map(cell), look);
  }

  // The title is part of the head, so that every page says what it is and whose.
  function table({ title, columns, rows }: PaperTable) {
    const named = `<th colspan="${columns.length}">${text(title)}${small(paper.subject)}</th>`;
    const headings = columns.map(({ heading, look }) => tag('th', text({ key: heading }), look));
    const body = rows.map((each) => row(columns, each));
    return tag(
      'table',
      [tag('thead', [tag('tr', named, 'title'), tag('tr', headings, 'columns')]), tag('tbody', body)],
      rows.length <= SHORT_TABLE ? 'short' : undefined,
    );
  }

  const title: Phrase = { key: paper.title };
  const printed = small({ key: 'printing.printedOn', values: { day: { day: today } } });
  const facts = (paper.facts ?? [])
    .filter(({ value }) => say(value))
    .map(({ label, value }) => tag('p', [tag('span', `${text({ key: label })}: `), text(value)], 'fact'));
  const figures = paper.figures.map(({ label, value }) => tag('p', [small(label), tag('b', text(value))]));
  const tables = paper.tables.filter(({ rows }) => rows.length > 0).map(table);
  const signatures = (paper.signatures ?? []).map((key) => tag('p', text({ key })));

  return `<!doctype html>
<html lang="${lang}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${NOTHING_FROM_OUTSIDE}">
${tag('title', text([title, paper.subject]))}
${tag('style', paperStyle(fonts))}
</head>
<body>
${tag('header', [MARK_SVG, tag('strong', text({ key: 'common.appName' })), tag('p', [text(title), printed])])}
${tag('h1', text(paper.subject))}
${facts.join('')}
${tag('div', figures, 'figures')}
${tables.join('\n') || tag('p', text({ key: 'printing.nothing' }))}
${tag('footer', [small(paper.footnote), tag('div', signatures, 'signatures')])}
</body>
</html>`;
}
