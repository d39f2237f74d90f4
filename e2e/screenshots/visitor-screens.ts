import { generateCpf } from '@brazilian-utils/brazilian-utils';

import {
  createScreen,
  createTabScreen,
  extendScreen,
  fillField,
  pressControl,
  waitForText,
  type AppScreen,
  type Step,
  type Texts,
} from './app-screen';

/** Each screen continues the previous one. */
function listApplicationScreens(texts: Texts): AppScreen[] {
  const { address, application, common, person } = texts;
  const pressContinue = pressControl(common.continue);
  const stepsByName: Record<string, Step[]> = {
    BecomeMemberContact: [
      fillField(person.name, 'Joana Prado Lima'),
      app => app.fillField('CPF', generateCpf()),
      fillField(person.birthDate, '14031994'),
      pressContinue,
    ],
    BecomeMemberAddress: [
      fillField(person.phone, '19998765432'),
      fillField(person.email, 'joana@example.com'),
      pressContinue,
      fillField(address.postalCode, '00000000'),
      waitForText(address.notFound),
    ],
    BecomeMemberWork: [
      fillField(address.street, 'Rua das Acácias'),
      fillField(address.number, '120'),
      fillField(address.district, 'Centro'),
      fillField(address.city, 'Vale Sereno'),
      pressControl(address.state),
      pressControl('SP', 'radio'),
      pressContinue,
    ],
    BecomeMemberAgreement: [
      fillField(application.employer, 'Supermercados Boa Praça'),
      fillField(application.jobTitle, 'Repositora'),
      fillField(application.admissionDate, '01022022'),
      pressContinue,
    ],
    BecomeMemberReceived: [
      pressControl(application.accept, 'checkbox'),
      pressControl(application.submit),
      waitForText(application.receivedTitle),
    ],
  };
  let screen = createScreen('BecomeMember');
  const screens = [screen];
  for (const [name, steps] of Object.entries(stepsByName)) {
    screen = extendScreen(screen, name, ...steps);
    screens.push(screen);
  }
  return screens;
}

export function listVisitorScreens(texts: Texts): AppScreen[] {
  const tutorial = createScreen('TutorialReplay');
  const pressNext = pressControl(texts.tutorial.next);
  return [
    tutorial,
    ...[1, 2, 3].map(pageIndex =>
      extendScreen(
        tutorial,
        `Tutorial${pageIndex + 1}`,
        ...Array<Step>(pageIndex).fill(pressNext),
      ),
    ),
    createTabScreen('Home', 'HomeSignedOut'),
    createTabScreen('More', 'MoreSignedOut'),
    createScreen('SignIn'),
    extendScreen(
      createScreen('SignIn'),
      'SignInInvalid',
      fillField('CPF', '11111111111'),
      pressControl(texts.auth.signIn),
    ),
    createScreen('AccessCode', { purpose: 'firstAccess' }),
    createScreen('NewPassword', { cpf: '52998224725', isCodeRequested: true }),
    ...listApplicationScreens(texts),
  ];
}
