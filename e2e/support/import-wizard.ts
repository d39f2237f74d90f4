import type { StaffPanel } from './staff-panel';

/** Chooses `csv` as the file, on the import wizard's first step. */
export async function uploadCsv(panel: StaffPanel, csv: string): Promise<void> {
  const chooserPromise = panel.page.waitForEvent('filechooser');
  await panel.pressButton('Escolher arquivo');
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: 'planilha.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv, 'latin1'),
  });
}

/** Imports `csv` through the wizard, with the column mapping that it suggests. */
export async function importCsv(
  panel: StaffPanel,
  kind: string,
  csv: string,
): Promise<void> {
  await panel.open(`/imports/create?kind=${kind}`);
  await uploadCsv(panel, csv);
  await panel.pressButton('Continuar');
  await panel.page.getByRole('button', { name: /^Importar \d/ }).click();
  await panel.getText('Importação concluída').waitFor();
}
