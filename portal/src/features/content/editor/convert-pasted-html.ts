const CELL_SEPARATOR = ' · ';

/** Matches "1.", "2)", "a)" and "IV.", and no bullet character. */
const NUMBERED_MARKER = /^\(?[\da-z.]*(\d|[.)])$/i;

/** Word copies a list item as a paragraph that begins with its marker as text. */
function convertWordLists(body: HTMLElement): void {
  for (const paragraph of body.querySelectorAll('p[style*="mso-list"]')) {
    const marker = paragraph.querySelector('[style*="mso-list:ignore" i]');
    if (!marker) {
      continue;
    }
    const isNumbered = NUMBERED_MARKER.test(marker.textContent.trim());
    const tagName = isNumbered ? 'ol' : 'ul';
    marker.remove();
    if (!paragraph.previousElementSibling?.matches(tagName)) {
      paragraph.before(document.createElement(tagName));
    }
    const item = document.createElement('li');
    paragraph.previousElementSibling!.append(item);
    item.append(paragraph);
  }
}

/** The app has no tables, and one paragraph per cell would separate a value from its row. */
function convertTables(body: HTMLElement): void {
  for (const table of body.querySelectorAll('table')) {
    // E-mails and sites use tables of one column for layout.
    if ([...table.rows].some(row => row.cells.length > 1)) {
      table.replaceWith(...[...table.rows].map(convertRow));
    }
  }
}

function convertRow(row: HTMLTableRowElement): HTMLElement {
  for (const block of row.querySelectorAll('p, div, li, br')) {
    block.after(' ');
  }
  const paragraph = document.createElement('p');
  paragraph.textContent = [...row.cells]
    .map(cell => cell.textContent.trim() || '–')
    .join(CELL_SEPARATOR);
  return paragraph;
}

function removeBlankParagraphs(body: HTMLElement): void {
  for (const paragraph of body.querySelectorAll('p:not([data-pm-slice])')) {
    if (paragraph.textContent.trim() === '') {
      paragraph.remove();
    }
  }
}

/** Rewrites a word processor's clipboard HTML into the blocks that the editor keeps. */
export function convertPastedHtml(html: string): string {
  const { body, documentElement } = new DOMParser().parseFromString(
    html,
    'text/html',
  );
  convertWordLists(body);
  convertTables(body);
  removeBlankParagraphs(body);
  return documentElement.outerHTML;
}
