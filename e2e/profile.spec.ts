import { expect, test } from './support';

const PORTRAIT_PATH = 'server/dev/assets/portraits/lucas.jpg';

test('a postal code fills the address, and an unknown one asks for manual entry', async ({
  app,
  member,
}) => {
  await app.signIn(member);
  await app.pressButton('Restricted Area');
  await app.pressButton('My Data');

  await app.fillField('Postal code', '01310100');
  await expect(app.getField('Street')).toHaveValue('Avenida Paulista');
  await expect(app.getField('District')).toHaveValue('Bela Vista');
  await expect(app.getField('City')).toHaveValue('São Paulo');
  await expect(app.getButton('State: SP')).toBeVisible();

  await app.fillField('Postal code', '00000000');
  await expect(
    app.getText('Address not found, fill in manually'),
  ).toBeVisible();
  await expect(app.getField('Street')).toBeEditable();
});

test('a dependent is added with a photo, edited and deleted', async ({
  app,
  member,
}) => {
  await app.signIn(member);
  await app.pressButton('Restricted Area');
  await app.pressButton('Dependents');

  await test.step('add', async () => {
    await app.pressButton('Add dependent');
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.pressButton('Gallery');
    await (await fileChooser).setFiles(PORTRAIT_PATH);
    await expect(app.getButton('Remove photo')).toBeVisible();
    await app.fillField('Full name', 'Davi Prado');
    await app.fillField('Birth date', `01/01/${new Date().getFullYear() - 5}`);
    await app.pressButton('Kinship: Select');
    await app.page.getByRole('radio', { name: 'Child', exact: true }).click();
    await app.pressButton('Save');
    await expect(app.getButton(/Davi Prado/).locator('img')).toHaveJSProperty(
      'naturalWidth',
      512,
    );
  });

  await test.step('edit the kinship', async () => {
    await app.pressButton(/Davi Prado/);
    await app.pressButton('Kinship: Child');
    await app.page.getByRole('radio', { name: 'Stepchild' }).click();
    await app.pressButton('Save');
    await expect(app.getButton(/Davi Prado/)).toContainText('Stepchild');
  });

  await test.step('delete', async () => {
    await app.pressButton(/Davi Prado/);
    await app.pressButton('Delete dependent');
    await expect(
      app.getText(/future appointments will be cancelled/),
    ).toBeVisible();
    await app.pressButton('Yes, delete');
    await expect(app.getText('No dependents yet')).toBeVisible();
  });
});

test("staff edit a member's dependent", async ({
  createMember,
  createPanel,
}) => {
  const member = await createMember({ dependentNames: ['Davi Prado'] });
  const panel = await createPanel('front_desk');
  await panel.open(`/members/${member.id}/show/dependents`);

  await panel.pressButton('Editar');
  await panel.fillField('Nome completo', 'Davi Prado Lima');
  await panel.pressButton('Salvar');

  await expect(panel.getText('Davi Prado Lima')).toBeVisible();
});
