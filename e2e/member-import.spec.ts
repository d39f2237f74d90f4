import { generateCpf } from '@brazilian-utils/brazilian-utils';

import { expect, test } from './support';
import { uploadCsv } from './support/import-wizard';

test('a clerk maps a column, imports the valid row and exports that member', async ({
  createPanel,
}) => {
  const cpf = generateCpf();
  const panel = await createPanel('front_desk');
  await panel.open('/members');
  await panel.getLink('Importar').click();
  await uploadCsv(
    panel,
    `Relação de sócios\r\n\r\nPessoa;CPF\r\nInês Assunção;${cpf}\r\nRui Brás;111.111.111-11\r\n`,
  );

  await panel.chooseOption('Nome', 'Pessoa');
  await panel.pressButton('Continuar');
  await expect(
    panel.getText('CPF: “111.111.111-11” não é um CPF válido.'),
  ).toBeVisible();
  await panel.pressButton('Importar 1 linha');
  await expect(panel.getText('Importação concluída')).toBeVisible();

  await panel.open(`/members?filter=${JSON.stringify({ q: cpf })}`);
  await expect(panel.getLink('Inês Assunção')).toBeVisible();
  await panel.pressButton('Exportar');
  await expect(
    panel.getText('A planilha está pronta, com 1 linha.'),
  ).toBeVisible();
  const download = panel.page.waitForEvent('download');
  await panel.pressButton('Baixar planilha');
  expect((await download).suggestedFilename()).toBe('socios.xlsx');
});
