import { randomUUID } from 'node:crypto';

import { expect, postToApi, test } from './support';

test('the reception opens slots and books a member, who sees the appointment', async ({
  app,
  member,
  createPanel,
  request,
}) => {
  const professionalName = `Dr. Ivo ${randomUUID().slice(0, 6)}`;
  await postToApi(request, '/dev/practices', {
    professionalName,
    slotHoursAhead: [],
  });
  const panel = await createPanel('clinic');

  await panel.open('/slots');
  await panel.chooseOption('Profissional', professionalName);
  await panel.page.getByLabel('Limpeza dental (30 min)').check();
  await panel.fillField('Primeiro dia', '19/04/2094');
  await panel.fillField('Último dia', '21/04/2094');
  await panel.pressButton('Ver prévia');
  await expect(panel.getText('Abrir 16 horários?')).toBeVisible();
  await panel.pressButton('Abrir horários');
  await expect(panel.getField('Dia')).toHaveValue('19/04/2094');
  await panel.getButton('Marcar').first().click();
  await panel.fillField('Sócio', member.cpf);
  await panel.page.getByRole('option', { name: member.name }).click();
  await panel.chooseOption('Procedimento', 'Limpeza dental');
  await panel.pressButton('Marcar consulta');
  await expect(panel.getText('Marcada')).toBeVisible();

  await app.signIn(member);
  await expect(app.getText('Limpeza dental · 08:00')).toBeVisible();
});

test('a block lists the affected member and cancels the appointment in the open app', async ({
  app,
  member,
  createPanel,
  request,
}) => {
  const professionalName = `Dr. Ivo ${randomUUID().slice(0, 6)}`;
  await postToApi(request, '/dev/practices', {
    professionalName,
    slotHoursAhead: [72],
    bookedByMemberId: member.id,
  });
  await app.signIn(member);
  await app.pressButton('Appointments');
  await app.pressButton('Details');
  const panel = await createPanel('clinic');
  const nextMonth = new Date(Date.now() + 30 * 86_400_000);

  await panel.open('/schedule-blocks');
  await panel.pressButton('Bloquear agenda');
  await panel.chooseOption('Profissional', professionalName);
  await panel.fillField(
    'Fim',
    `${nextMonth.toLocaleDateString('pt-BR')} 18:00`,
  );
  await panel.fillField('Motivo', 'Licença médica');
  await panel.pressButton('Bloquear');

  await expect(panel.getText('Profilaxia · (19) 99123-4567')).toBeVisible();
  await expect(app.getText('Licença médica')).toBeVisible();
});

test('an unattended agenda stops polling until the mouse moves', async ({
  createPanel,
}) => {
  const panel = await createPanel('clinic');
  await panel.page.clock.install();
  await panel.open('/agenda?day=2095-01-02');
  await expect(panel.getText('Nenhum horário neste dia')).toBeVisible();
  await panel.page.clock.fastForward('11:00');
  await expect(panel.getText(/^Atualização pausada/)).toBeVisible();
  let requestCount = 0;
  panel.page.on('request', request => {
    requestCount += Number(request.url().includes('/staff/agenda'));
  });

  await panel.page.clock.runFor('02:00');
  expect(requestCount).toBe(0);

  await panel.page.mouse.move(600, 400);
  await expect.poll(() => requestCount).toBe(1);
});
