import { getDocument, PDFWorker, type PDFPageProxy } from 'pdfjs-dist';

const RENDER_SCALE = 2;

const worker = PDFWorker.create({
  port: new Worker(
    new URL('pdfjs-dist/build/pdf.worker.min.mjs', import.meta.url),
    { type: 'module' },
  ),
});

/** The page's text is the canvas's fallback content, which tests can read. */
async function renderPage(page: PDFPageProxy): Promise<HTMLCanvasElement> {
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvas, viewport }).promise;

  const { items } = await page.getTextContent();
  canvas.textContent = items
    .map(item => ('str' in item ? item.str : ''))
    .join(' ');
  return canvas;
}

export async function renderPdfPages(
  url: string,
): Promise<HTMLCanvasElement[]> {
  const pdf = await getDocument({ url, worker }).promise;
  return Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) =>
      pdf.getPage(index + 1).then(renderPage),
    ),
  );
}
