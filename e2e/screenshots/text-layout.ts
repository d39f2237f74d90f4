import { expect, type Page } from '@playwright/test';

/** Runs in the page. */
function findTextProblems(): string[] {
  const wordPattern = /[^ \n\-/–]+/g;
  // A longer token, such as an e-mail address, may not fit any line.
  const maxWordLength = 16;
  const problems: string[] = [];

  function isInHorizontalScroller(element: Element | null): boolean {
    return element
      ? getComputedStyle(element).overflowX === 'auto' ||
          isInHorizontalScroller(element.parentElement)
      : false;
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement!;
    if (element.scrollWidth > element.clientWidth + 1 && element.clientWidth) {
      problems.push(`truncated: ${node.data}`);
    }
    for (const { 0: word, index } of node.data.matchAll(wordPattern)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (word.length <= maxWordLength && range.getClientRects().length > 1) {
        problems.push(`broken across lines: ${word}`);
      }
      if (
        range.getBoundingClientRect().right > innerWidth &&
        !isInHorizontalScroller(element)
      ) {
        problems.push(`outside the screen: ${word}`);
      }
    }
  }
  return [...new Set(problems)];
}

/** Fails the run, without stopping it, on a truncated, broken or off-screen word. */
export async function checkTextLayout(page: Page, name: string): Promise<void> {
  const problems = await page.evaluate(findTextProblems);
  expect.soft(problems, `text layout on ${name}`).toEqual([]);
}
