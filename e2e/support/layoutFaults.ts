/** Runs in the page. Lists what an elder could not read or tap on the screen or sheet in front. */
export function layoutFaults({ tamil, sections }: { tamil: boolean; sections: string[] }) {
  const SLACK = 1.5;
  const faults = new Set<string>();
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.querySelector('.phone')!;
  const visible = (element: Element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  // A screen under another is hidden from a screen reader. So is an icon, which is too small to hold a heading.
  const covered = (element: Element) => !!element.closest('[aria-hidden=true]:has([role=heading]), [inert]');
  const elements = [...root.querySelectorAll<HTMLElement>('*')].filter(
    (element) => visible(element) && !covered(element),
  );
  const report = (fault: string, text: string | null) => faults.add(`${fault}: ${text?.trim().slice(0, 60)}`);
  const scrolls = (overflow: string) => overflow === 'auto' || overflow === 'scroll';
  const raw = new RegExp(`\\b(${sections.join('|')})\\.(?!csv|pdf|xlsx)[a-z]\\w+|{{|undefined|NaN|\\[object`);

  function linesOf(node: Node, from = 0, to = node.textContent!.length) {
    const range = document.createRange();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter((line) => line.width > 0);
  }

  const words: { box: DOMRect; node: Node; scroller?: Element }[] = [];
  for (const element of elements) {
    for (const node of [...element.childNodes].filter((child) => child.nodeType === Node.TEXT_NODE)) {
      const text = node.textContent!;
      if (raw.test(text)) report('untranslated', text);

      for (const { 0: word, index } of text.matchAll(/[^ \n\-–/]+/g)) {
        const lines = linesOf(node, index, index + word.length);
        const width = lines.reduce((sum, line) => sum + line.width, 0);
        // A word wider than a card's whole inside has no choice but to break.
        if (lines.some((line) => line.top > lines[0].top + SLACK) && width < innerWidth - 90)
          report('broken word', word);

        for (const line of lines) {
          // A line's box has empty room above and below its letters.
          const box = new DOMRect(line.x, line.y + line.height * 0.2, line.width, line.height * 0.6);
          let scroller: Element | undefined;
          for (
            let outer: Element | null = element;
            outer && outer !== root.parentElement;
            outer = outer.parentElement
          ) {
            const style = getComputedStyle(outer);
            if (scrolls(style.overflowY)) scroller ??= outer;
            if (style.overflowX === 'visible' && style.backgroundColor === 'rgba(0, 0, 0, 0)') continue;
            const edge = outer.getBoundingClientRect();
            const sideways = box.left < edge.left - SLACK || box.right > edge.right + SLACK;
            if (sideways || (!scroller && (box.top < edge.top - SLACK || box.bottom > edge.bottom + SLACK)))
              report('clipped', text);
          }
          words.push({ box, node, scroller });
        }
      }
    }

    if (scrolls(getComputedStyle(element).overflowX) && element.scrollWidth > element.clientWidth + 1)
      report('scrolls sideways', element.innerText);

    const label = element.getAttribute('aria-label');
    if (label && (raw.test(label) || (tamil && /[a-z]{3}/.test(label) && !/[\u0b80-\u0bff]/.test(label))))
      report('spoken name not translated', label);

    if (
      element.matches(
        'input, textarea, button, [role=button], [role=radio], [role=tab], [role=switch], [role=checkbox], [role=link]',
      )
    ) {
      const { width, height } = element.getBoundingClientRect();
      const narrowCalendarDay = innerWidth < 360 && /^\d{4}-\d\d-\d\d$/.test(element.dataset.testid ?? '');
      if (height < 47.5 || (width < 47.5 && !narrowCalendarDay))
        report(`target ${Math.round(width)}×${Math.round(height)}`, label ?? element.innerText);
      if (!/[\p{L}\p{N}]/u.test(label ?? element.innerText)) report('no spoken name', element.outerHTML);
    }
  }

  const shared = (a: DOMRect, b: DOMRect) =>
    Math.min(
      Math.min(a.right, b.right) - Math.max(a.left, b.left),
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top),
    );
  words.forEach((word, index) => {
    const other = words
      .slice(0, index)
      .find(
        ({ box, node, scroller }) => node !== word.node && scroller === word.scroller && shared(box, word.box) > SLACK,
      );
    if (other) report('overlap', `${word.node.textContent} / ${other.node.textContent}`);
  });

  if (document.documentElement.scrollWidth > innerWidth) report('scrolls sideways', 'the page');
  if (words.length === 0) report('blank', 'no text at all');
  return [...faults];
}
