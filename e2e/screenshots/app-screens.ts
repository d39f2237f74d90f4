import { randomUUID } from 'node:crypto';

import type { APIRequestContext, Page } from '@playwright/test';

import { API_URL } from '../support';

export interface AppScreen {
  name: string;
  route: string;
  params?: object;
  /** Reaches a step or dialog inside the screen. Needs loaded data. */
  prepare?: (page: Page) => Promise<void>;
  isForVisitors?: boolean;
}

function openRoute(route: string, params?: object, name = route): AppScreen {
  return { name, route, params };
}

function openTab(screen: string): AppScreen {
  return openRoute('Tabs', { screen }, screen);
}

function openOverlay(
  screen: AppScreen,
  name: string,
  buttonName: RegExp,
): AppScreen {
  return {
    ...screen,
    name,
    prepare: page => page.getByRole('button', { name: buttonName }).click(),
  };
}

/** Advances the booking by choosing the first option `choiceCount` times. */
function openBookingStep(name: string, choiceCount: number): AppScreen {
  const scheduleStepIndex = 3;
  async function prepare(page: Page): Promise<void> {
    for (let stepIndex = 0; stepIndex < choiceCount; stepIndex += 1) {
      if (stepIndex === scheduleStepIndex) {
        await page
          .getByRole('radio', { name: /^\d\d:\d\d$/ })
          .last()
          .click();
        await page.getByRole('button', { name: /^Continu/ }).click();
      } else {
        await page.getByRole('radio').first().click();
      }
    }
  }
  return { name, route: 'Booking', prepare };
}

/** Lists the app's screens, opened on the records of the member with `accessToken`. */
export async function listAppScreens(
  request: APIRequestContext,
  accessToken: string,
): Promise<AppScreen[]> {
  async function getJson(path: string) {
    const headers = { Authorization: `Bearer ${accessToken}` };
    return (await request.get(API_URL + path, { headers })).json();
  }
  async function findItem(path: string, status?: string) {
    const { items } = await getJson(path);
    return items.find((item: { status?: string }) => item.status === status);
  }
  const appointment = await findItem('/appointments', 'scheduled');
  const fee = await findItem('/fees', 'overdue');
  const declarationId = (await findItem('/declarations', 'ready')).id;
  const articleId = (await findItem('/news')).id;
  const { coverUrl } = await getJson(`/news/${articleId}`);
  const { pdfUrl } = await getJson('/pages/bylaws');
  const imminentAppointment = {
    ...appointment,
    // An unknown id keeps the server's record from replacing this copy.
    id: randomUUID(),
    cancellableUntil: new Date(0).toISOString(),
  };
  const visitorScreens = [
    openRoute('TutorialReplay'),
    openRoute('Tabs', { screen: 'Home' }, 'HomeSignedOut'),
    openRoute('Tabs', { screen: 'More' }, 'MoreSignedOut'),
    openRoute('SignIn'),
    openRoute('AccessCode', { purpose: 'firstAccess' }),
    openRoute('NewPassword', { cpf: '52998224725', isCodeRequested: true }),
    openRoute('BecomeMember'),
  ];

  return [
    ...visitorScreens.map(screen => ({ ...screen, isForVisitors: true })),
    ...['Home', 'News', 'Benefits', 'Services', 'More'].map(openTab),
    ...[
      'MembershipCard',
      'RestrictedArea',
      'Inbox',
      'Appointments',
      'Booking',
      'Declarations',
      'NewDeclaration',
      'Fees',
      'SlipCheck',
      'Statement',
      'MyData',
      'ReplacePassword',
      'CardPhoto',
      'Dependents',
      'AccountDeletion',
      'DataExport',
      'Settings',
      'About',
      'TourList',
      'Locations',
    ].map(route => openRoute(route)),
    openRoute('Appointment', { appointment }),
    openOverlay(
      openRoute('Appointment', { appointment }),
      'AppointmentCancel',
      /^Cancel/,
    ),
    openOverlay(
      openRoute('Appointment', { appointment: imminentAppointment }),
      'AppointmentTooLate',
      /^Cancel/,
    ),
    openOverlay(openRoute('RestrictedArea'), 'SignOut', /^(Sair|Sign out)$/),
    openOverlay(openRoute('Settings'), 'Language', /^(Idioma|Language)/),
    openBookingStep('BookingProfessional', 1),
    openBookingStep('BookingProcedure', 2),
    openBookingStep('BookingSchedule', 3),
    openBookingStep('BookingPatient', 4),
    openBookingStep('BookingReview', 5),
    openRoute('BookingSuccess', { appointment }),
    openRoute('DeclarationDetail', { declarationId }),
    openRoute('DeclarationPdf', { declarationId }),
    openRoute('PaymentSlip', { feeId: fee.id }),
    openRoute('SlipPdf', { feeId: fee.id, referenceMonth: fee.referenceMonth }),
    openRoute('DependentForm', { dependent: await findItem('/dependents') }),
    openRoute('NewsArticle', { articleId }),
    openRoute('NewsGallery', {
      urls: [coverUrl],
      thumbnailUrls: [coverUrl],
      initialIndex: 0,
    }),
    openRoute('Benefit', { benefitId: (await findItem('/benefits')).id }),
    openRoute('TourViewer', await findItem('/tour-spaces')),
    ...['leadership', 'history', 'headquarters', 'privacy'].map(slug =>
      openRoute('UnionPage', { slug }, `UnionPage-${slug}`),
    ),
    openRoute('UnionPagePdf', { slug: 'bylaws', pdfUrl }),
  ];
}
