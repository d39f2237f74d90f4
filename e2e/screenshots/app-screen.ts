import type * as portugueseTexts from '../../src/i18n/pt-BR';
import type { MemberApp } from '../support';

/** The app's texts in the captured language. */
export type Texts = typeof portugueseTexts;

export type Step = (app: MemberApp) => Promise<void>;

export interface AppScreen {
  name: string;
  route: string;
  params?: object;
  /** Lead to a step, a dialog or a result inside the screen. They need loaded data. */
  steps?: Step[];
}

export function createScreen(
  route: string,
  params?: object,
  name = route,
): AppScreen {
  return { name, route, params };
}

export function createTabScreen(tab: string, name = tab): AppScreen {
  return createScreen('Tabs', { screen: tab }, name);
}

export function extendScreen(
  screen: AppScreen,
  name: string,
  ...steps: Step[]
): AppScreen {
  return { ...screen, name, steps: [...(screen.steps ?? []), ...steps] };
}

/** Presses the first control of `role` whose name contains `name`. */
export function pressControl(
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'checkbox' = 'button',
): Step {
  return app => app.page.getByRole(role, { name }).first().click();
}

export function fillField(label: string, text: string): Step {
  return app => app.fillField(label, text);
}

export function waitForText(text: string): Step {
  return app => app.getText(text).waitFor();
}
