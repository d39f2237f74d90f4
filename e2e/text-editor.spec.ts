import type { Locator } from '@playwright/test';

import { expect, PORTAL_URL, test, type StaffPanel } from './support';

async function openEditor(panel: StaffPanel): Promise<Locator> {
  await panel.open('/news/create');
  const editor = panel.page.getByRole('textbox', { name: 'Texto' });
  await editor.click();
  return editor;
}

async function pasteHtml(editor: Locator, html: string): Promise<void> {
  await editor.evaluate((element, content) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', content);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  }, html);
}

function createWordListItem(marker: string, html: string): string {
  return `<p class=MsoListParagraph style='mso-list:l0 level1 lfo1'><![if !supportLists]><span
style='mso-list:Ignore'>${marker}<span>&nbsp;&nbsp; </span></span><![endif]>${html}<o:p></o:p></p>`;
}

test('text pasted from Word keeps its lists and its table rows', async ({
  createPanel,
}) => {
  const editor = await openEditor(await createPanel('communications'));

  await pasteHtml(
    editor,
    [
      '<p class=MsoNormal>O que muda</p><p class=MsoNormal><o:p>&nbsp;</o:p></p>',
      createWordListItem('·', 'Piso <b>novo</b>'),
      createWordListItem('o', 'Vale'),
      createWordListItem('a)', 'Confira'),
      createWordListItem('2.', 'Avise'),
      '<table><tr><td><p>Caixa</p><p>noturno</p></td><td><p>R$ 2.100</p></td></tr></table>',
    ].join('\n'),
  );

  await expect(editor).toHaveJSProperty(
    'innerHTML',
    '<p>O que muda</p>' +
      '<ul><li><p>Piso <strong>novo</strong></p></li><li><p>Vale</p></li></ul>' +
      '<ol><li><p>Confira</p></li><li><p>Avise</p></li></ol>' +
      '<p>Caixa noturno · R$ 2.100</p>',
  );
});

test('an undone deletion can be redone and undone again', async ({
  createPanel,
}) => {
  const panel = await createPanel('communications');
  await panel.open('/pages/privacy');
  const editor = panel.page.getByRole('textbox', { name: 'Texto' });
  await editor.press('ControlOrMeta+a');
  await editor.press('Delete');

  await editor.press('ControlOrMeta+z');
  await expect(editor).toContainText('Seus direitos');
  await editor.press('ControlOrMeta+Shift+z');
  await expect(editor).toHaveText('');
  await editor.press('ControlOrMeta+z');
  await expect(editor).toContainText('Seus direitos');
});

test("the editor shows a colleague's version after a conflict", async ({
  createPanel,
}) => {
  const panel = await createPanel('communications');
  const { page } = panel;
  const url = new URL('/staff/news', PORTAL_URL).href;
  const [{ categoryId }] = (await (await page.request.get(url)).json()).items;
  const data = { categoryId, title: 'Pauta', bodyHtml: '', status: 'draft' };
  const { id } = await (
    await page.request.post(url, { data, failOnStatusCode: true })
  ).json();
  await panel.open(`/news/${id}`);
  const editor = page.getByRole('textbox', { name: 'Texto' });
  await editor.fill('Minha versão');
  await page.request.put(`${url}/${id}`, {
    data: { ...data, bodyHtml: '<p>Versão da colega</p>' },
    failOnStatusCode: true,
  });

  await panel.pressButton('Salvar');
  await page
    .getByRole('radio', { name: 'O que a outra pessoa salvou' })
    .check();

  await expect(editor).toHaveText('Versão da colega');
});
