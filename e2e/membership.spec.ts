import { generateCpf } from '@brazilian-utils/brazilian-utils';

import { API_URL, expect, PORTAL_URL, postToApi, test } from './support';

test('a visitor applies, staff approve, and the e-mailed code opens the card', async ({
  app,
  createPanel,
  request,
}) => {
  const cpf = generateCpf();
  const name = `Joana Prado ${cpf}`;
  const email = `joana.${cpf}@example.com`;
  async function findCode() {
    const response = await request.get(`${API_URL}/dev/mail`, {
      params: { recipient: email },
    });
    return (await response.json()).items[0]?.body.match(/^\d{6}\b/m)[0];
  }

  await test.step('the visitor applies', async () => {
    await app.launch();
    await app.pressTab('More');
    await app.pressButton(/Become a Member/);
    await app.fillField('Full name', name);
    await app.fillField('CPF', cpf);
    await app.fillField('Birth date', '02/05/1995');
    await app.pressButton('Continue');
    await app.fillField('Phone', '19998761234');
    await app.fillField('E-mail', email);
    await app.pressButton('Continue');
    await app.fillField('Postal code', '01310100');
    await expect(app.getField('Street')).toHaveValue('Avenida Paulista');
    await app.fillField('Number', '900');
    await app.pressButton('Continue');
    await app.fillField('Employer', 'Papelaria Aurora');
    await app.fillField('Job title', 'Vendedora');
    await app.fillField('Admission date', '01/02/2024');
    await app.pressButton('Continue');
    await app.page.getByRole('checkbox').click();
    await app.pressButton('Send application');
    await expect(app.getText('Request received, status Pending')).toBeVisible();
    await app.pressButton('Done');
  });

  await test.step('the clerk approves', async () => {
    const panel = await createPanel('front_desk');
    await panel.open('/applications');
    await panel.getLink(name).click();
    await panel.pressButton('Aprovar');
    await panel.pressButton('Aprovar filiação');
    await expect(panel.getText(/^Filiação aprovada/)).toBeVisible();
  });

  await test.step('the new member sets a password', async () => {
    await expect.poll(findCode).toBeDefined();
    await app.pressTab('Home');
    await app.pressButton('Card');
    await app.pressButton('First access');
    await app.fillField('CPF', cpf);
    await app.pressButton('I already have a code');
    await app.fillField('6-digit code', await findCode());
    await app.fillField('New password', 'senha da joana');
    await app.pressButton('Save and sign in');
    await expect(app.page.getByLabel('Card QR code')).toBeVisible();
    await expect(app.getText('Papelaria Aurora')).toBeVisible();
  });
});

test('a deletion requested on the web is completed only after an identity check', async ({
  member,
  createPanel,
}) => {
  const panel = await createPanel('front_desk');
  await panel.page.goto(`${PORTAL_URL}excluir-conta/`);
  await panel.fillField('CPF', member.cpf);
  await panel.fillField('Telefone ou e-mail para contato', member.email);
  await panel.pressButton('Pedir exclusão da conta');
  await expect(panel.getText('Pedido recebido')).toBeVisible();

  await panel.open('/deletion-requests');
  await panel.page
    .getByRole('row', { name: member.email })
    .getByRole('button', { name: 'Excluir conta' })
    .click();
  await panel.pressButton('Excluir definitivamente');
  await expect(
    panel.getText('Confirme a identidade para continuar.'),
  ).toBeVisible();
  await panel.getText('Conferi a identidade desta pessoa').click();
  await panel.pressButton('Excluir definitivamente');

  await expect(panel.getText('Conta excluída.')).toBeVisible();
  await panel.open(`/members/${member.id}/show/dependents`);
  await expect(panel.getText('Nenhum dependente')).toBeVisible();
  await expect(panel.getButton('Novo dependente')).toBeHidden();
});

test("approving a cancelled member's application reuses the registration number", async ({
  createMember,
  createPanel,
  request,
}) => {
  const { name, cpf, email, registrationNumber } = await createMember({
    status: 'cancelled',
  });
  const agreement = await (await request.get(`${API_URL}/agreement`)).json();
  const { id } = await postToApi<{ id: string }>(request, '/applications', {
    name,
    cpf,
    email,
    birthDate: '1995-05-02',
    phone: '19998761234',
    address: {
      postalCode: '01310100',
      street: 'Avenida Paulista',
      number: '900',
      district: 'Bela Vista',
      city: 'São Paulo',
      state: 'SP',
    },
    employer: 'Papelaria Aquarela',
    jobTitle: 'Vendedora',
    admissionDate: '2024-02-01',
    agreementVersion: agreement.version,
  });
  const panel = await createPanel('front_desk');
  await panel.open(`/applications/${id}/show`);

  await panel.pressButton('Aprovar');
  await panel.getText('Conferi a identidade desta pessoa').click();
  await panel.pressButton('Aprovar filiação');

  await expect(
    panel.getText(`Filiação aprovada. Matrícula ${registrationNumber}.`),
  ).toBeVisible();
});
