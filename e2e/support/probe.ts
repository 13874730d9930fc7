// Runs in the page, for the double-tap sweep: finds a screen's actions, fills its form and watches the book.

/** The fills of the buttons that are main actions, and of those that are offered beside them. */
interface Fills {
  main: string[];
  beside: string[];
}

export async function createProbe(fills: Fills) {
  const { device, navigation, back, relaunch } = window.suvadi;

  // Long timers stand still until `pass`, so the second tap meets all that the first brought about on any machine.
  const { hold, pass } = window.timers;
  hold();

  let book;
  const { open } = device.storage;
  device.storage.open = async (key, path) => (path ? open(key, path) : (book = await open(key)));
  await relaunch();

  const all = (selector: string, scope: Element = document.querySelector('.phone')!) =>
    [...scope.querySelectorAll<HTMLInputElement>(selector)].filter(
      (element) => element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]'),
    );
  const sheets = () => all('[role=dialog]');
  const inFront = (selector: string) => all(selector, sheets().at(-1));
  const nameOf = (element: HTMLElement) =>
    (element.ariaLabel ?? element.innerText)
      .replace(/\p{Co}/gu, '')
      .replace(/\s+/g, ' ')
      .trim();
  const controls = () => inFront(':is(button, [role=radio], [role=checkbox], [role=switch]):not([aria-disabled=true])');
  const named = (name: string) => controls().findLast((control) => nameOf(control) === name);
  const picker = () => document.querySelector<HTMLElement>('.date-picker [type=submit]');

  let changes = 0;
  new MutationObserver(() => changes++).observe(document.querySelector('.phone')!, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  /** A screen that waits for something outside the app, such as another phone, is never still. */
  const MOST_FRAMES = 90;
  async function settle() {
    for (let still = 0, last = -1, frames = 0; still < 2 && frames < MOST_FRAMES; frames++) {
      await new Promise(requestAnimationFrame);
      await window.settled();
      const quiet = changes === last && !all('[data-testid=loading]').length;
      still = quiet ? still + 1 : 0;
      last = changes;
    }
  }

  async function press(control?: HTMLElement | null) {
    control?.click();
    if (control) await settle();
    return !!control;
  }

  let typed = 0;
  function type(box: HTMLInputElement, figure = '12') {
    const text = /decimal|numeric/.test(box.inputMode)
      ? figure
      : box.type === 'password'
        ? 'a long passphrase'
        : `${(++typed * 7919).toString(36).replace(/\d/g, (digit) => 'aeiouaeiou'[digit])}an`;
    Object.getOwnPropertyDescriptor(Object.getPrototypeOf(box), 'value')!.set!.call(box, text);
    box.dispatchEvent(new Event('input', { bubbles: true }));
  }

  /** A `Button`'s height. Round ones are shorter, and rows taller. */
  const BUTTON = 52;
  const hex = (element: Element) =>
    `#${getComputedStyle(element)
      .backgroundColor.match(/\d+/g)!
      .map((part) => (+part).toString(16).padStart(2, '0'))
      .join('')}`;

  /** Each write to a record moves the counter. */
  const readBook = async () =>
    JSON.stringify(await book.query('select * from writeCounter, settings left join appLock'));

  return {
    pass,
    press: (name: string) => press(named(name)),
    readBook,

    /** Leaves whatever is open, takes back what was just written, opens the screen and presses these controls. */
    async reach({ screen, params }, presses: string[]) {
      pass(1000);
      await settle();
      await press(picker());
      while (sheets().length > 0) {
        if (await press(named('Leave'))) continue;
        back();
        await settle();
      }
      await press(named('Undo'));
      for (let wait = 0; !navigation.isReady() && wait < 100; wait++) await settle();
      const tabs = navigation.getRootState().routes[0];
      navigation.resetRoot({ routes: screen === 'Tabs' ? [tabs] : [tabs, { name: screen, params }] } as never);
      await settle();
      await press(named('Leave'));
      if (screen === 'Tabs') {
        navigation.navigate('Tabs', { ...params });
        await settle();
      }
      for (const name of presses) await press(named(name));
    },

    /** The first of each lesser kind of action in front, the main ones, and the menu. With none of the first two, rows. */
    actions() {
      const offered = controls().filter((control) => !/^(Back|Close|Cancel|Undo)$/.test(nameOf(control)));
      const worded = offered.filter((control) => control.role === 'button' && !control.ariaLabel);
      const found = [
        offered.find((control) => control.role === 'checkbox'),
        ...fills.beside.map((fill) => worded.find((button) => hex(button) === fill && button.offsetHeight === BUTTON)),
        ...offered.filter((control) => fills.main.includes(hex(control)) && control.offsetHeight >= BUTTON).slice(-2),
      ].filter((control) => control !== undefined);
      const rows = sheets().length > 0 && !inFront('input').length ? worded : worded.slice(0, 1);
      const menu = offered.filter((control) => control.ariaLabel === 'More');
      return [...new Set([...(found.length > 0 ? found : rows), ...menu].map(nameOf))];
    },

    /** Gives Save something to save: types into the form's first box, or alters what that holds. */
    edit(figure: string) {
      const [box] = [...inFront(':is(input, textarea):focus'), ...inFront('input, textarea')];
      if (box) type(box, box.value ? String(parseFloat(box.value) - 1) : figure);
    },

    /** Answers each field that shows an error. */
    async correct(figure: string) {
      pass(1000);
      for (const { parentElement: field } of inFront('[role=alert]')) {
        const [box] = field ? all('input, textarea', field) : [];
        if (box?.value && (await press(controls().find((control) => /new person/i.test(nameOf(control)))))) continue;
        if (box) type(box, figure);
        else if (field) {
          const before = sheets().length;
          await press(all('[role=radio][aria-checked=false], button', field)[0]);
          await press(picker());
          if (sheets().length > before) await press(controls().findLast((row) => row.offsetHeight > BUTTON));
        }
      }
    },

    /** Where to tap, once the last tap has been forgotten. */
    async spotOf(name: string) {
      pass(1000);
      named(name)?.scrollIntoView({ block: 'center' });
      await settle();
      const box = named(name)?.getBoundingClientRect();
      const spot = box && { x: box.right - Math.min(box.width / 2, 60), y: box.top + box.height / 2 };
      return spot && named(name)!.contains(document.elementFromPoint(spot.x, spot.y)) ? spot : null;
    },

    /** The book and the screen, once they are still. */
    async state() {
      await settle();
      return {
        book: await readBook(),
        screen: navigation.getCurrentRoute()?.key,
        sheets: sheets().map(nameOf),
        picking: !!picker(),
        ticked: inFront('[aria-checked=true]').map(nameOf),
        typed: inFront('input, textarea').map((box) => box.value),
        errors: inFront('[role=alert]').map(nameOf).filter(Boolean),
      };
    },
  };
}
