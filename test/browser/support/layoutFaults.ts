export interface LayoutRules {
  /** The status bar and the home bar. */
  insets: { top: number; bottom: number };
  /** Texts that may end in an ellipsis. */
  mayShorten?: RegExp;
}

/** What is wrong with the layout of the top screen or sheet. It runs in the page, so it is whole. */
export function layoutFaults({ insets, mayShorten }: LayoutRules): string[] {
  const CONTROLS =
    'input, textarea, [role=button], [role=link], [role=tab], [role=checkbox], [role=radio], [role=switch]';
  const THUMB = 44;
  const SLACK = 1.5;
  const faults = new Set<string>();
  const look = (element: Element): CSSStyleDeclaration => getComputedStyle(element);
  const box = (element: Element): DOMRect => element.getBoundingClientRect();
  const lineage = (element: Element | null): Element[] =>
    element ? [element, ...lineage(element.parentElement)] : [];
  const scrolls = (overflow: string): boolean => overflow === 'auto' || overflow === 'scroll';
  const scrollerOf = (element: Element): Element | undefined =>
    lineage(element.parentElement).find(parent => scrolls(look(parent).overflowY));
  const isShown = (element: Element): boolean =>
    !element.closest('[aria-hidden=true], [inert], svg, .leaflet-container') &&
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    box(element).height > 0;
  const report = (fault: string, element: Element): unknown =>
    faults.add(`${fault}: ${(element.ariaLabel ?? element.textContent).slice(0, 60)}`);

  /** The lines of some text, without the space that a font keeps above and below its letters. */
  function linesOf(node: Node, from = 0, to = node.textContent!.length): DOMRect[] {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    const own = box(node.parentElement!);
    return [...range.getClientRects()]
      .map(
        ({ x, y, width, height }) =>
          new DOMRect(x, y + height / 4, Math.min(width, own.right - x), height / 2),
      )
      .filter(line => line.width > 0 && line.top < own.bottom);
  }

  function checkWords(node: Node, element: Element): void {
    const text = node.textContent!;
    if (/\{\{|undefined|NaN|Invalid date|^[a-z][A-Za-z]+(\.[A-Za-z_]{5,})+$/.test(text)) {
      report('untranslated', element);
    }
    for (const { 0: word, index } of text.matchAll(/(?<![\w’])[\w’]{2,20}(?![\w’])/g)) {
      if (new Set(linesOf(node, index, index + word.length).map(line => line.y)).size > 1) {
        report(`“${word}” is broken over two lines`, element);
      }
    }
    const { overflowX, fontSize } = look(element);
    const isShortened =
      element.scrollWidth > element.clientWidth ||
      element.scrollHeight > element.clientHeight + parseFloat(fontSize) / 2;
    if (overflowX !== 'visible' && isShortened && !mayShorten?.test(element.textContent)) {
      report('shortened', element);
    }
  }

  /** Text must stay inside whatever clips it or is painted behind it, up to what scrolls it. */
  function checkHeld(element: Element, lines: DOMRect[]): void {
    for (const [start, end, overflow] of [
      ['left', 'right', 'overflowX'],
      ['top', 'bottom', 'overflowY'],
    ] as const) {
      for (const holder of lineage(element.parentElement)) {
        const style = look(holder);
        if (scrolls(style[overflow])) {
          break;
        }
        const bounds = box(holder);
        const holds = style[overflow] !== 'visible' || style.backgroundColor !== 'rgba(0, 0, 0, 0)';
        const sticksOut = (line: DOMRect): boolean =>
          line[start] < bounds[start] - SLACK || line[end] > bounds[end] + SLACK;
        if (holds && lines.some(sticksOut)) {
          report(`runs out at the ${start} or ${end}`, element);
        }
      }
    }
  }

  function checkReach(element: Element, { top, bottom }: DOMRect): void {
    const scroller = scrollerOf(element);
    const above = scroller?.scrollTop ?? 0;
    const below = scroller ? scroller.scrollHeight - scroller.clientHeight - above : 0;
    const floor =
      tabBar && !tabBar.contains(element) ? box(tabBar).top : innerHeight - insets.bottom;
    if (top + above < insets.top - SLACK || bottom - below > floor + SLACK) {
      report('can’t be scrolled clear of the bars', element);
    }
    if (scroller && above + below > SLACK && scroller.clientHeight < 2 * THUMB) {
      report('has too little room to scroll in', scroller);
    }
  }

  const all = [...document.querySelectorAll('#root *')];
  const tabBar = all.find(
    element =>
      element.role === 'tablist' && look(element).position === 'absolute' && isShown(element),
  );
  const texts = all
    .flatMap(element => [...element.childNodes].map(node => ({ element, node })))
    .filter(({ node }) => node.nodeType === Node.TEXT_NODE && node.textContent!.trim())
    .filter(({ element }) => isShown(element) && !element.matches('textarea, style'))
    .map(({ element, node }) => ({
      element,
      node,
      lines: linesOf(node),
      // What scrolls may pass under what floats.
      layer:
        scrollerOf(element) ??
        lineage(element).find(parent => /^(status|alert)$/.test(parent.role ?? '')),
    }));

  texts.forEach(({ element, node, lines, layer }, index) => {
    checkWords(node, element);
    checkHeld(element, lines);
    lines.forEach(line => checkReach(element, line));
    if (lines.length === 0) {
      report('has no room', element);
    }
    const crosses = (a: DOMRect): boolean =>
      lines.some(
        b =>
          a.left + SLACK < b.right &&
          b.left + SLACK < a.right &&
          a.top < b.bottom &&
          b.top < a.bottom,
      );
    for (const other of texts.slice(index + 1)) {
      if (other.layer === layer && other.element !== element && other.lines.some(crosses)) {
        report(`“${other.node.textContent}” overlaps`, element);
      }
    }
  });

  for (const control of all.filter(element => element.matches(CONTROLS) && isShown(element))) {
    const bounds = box(control);
    checkReach(control, bounds);
    checkHeld(control, [new DOMRect(bounds.x + bounds.width / 2, bounds.y + bounds.height / 2)]);
    if (Math.min(bounds.width, bounds.height) < THUMB - SLACK) {
      report(`is ${Math.round(bounds.width)} × ${Math.round(bounds.height)} points`, control);
    }
  }
  return [...faults];
}
