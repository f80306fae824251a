import { findLatestCode } from '~dev/client';

export const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();

/** Rows are named by all of their text, so this matches a part of it. */
export const pressRow = (scope, name) => scope.getByRole('button', { name }).click();

export async function askForCode(page, email) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await press(page, 'Send code');
  await page.getByRole('heading', { name: 'Check your e-mail' }).waitFor();
}

export async function enterCode(page, code) {
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
  await press(page, 'Sign in');
}

/** Signs in as a person would. `inbox` is the stand-in, or an SMTP inbox. */
export async function signInOnScreen(page, inbox, email) {
  await askForCode(page, email);
  await enterCode(page, findLatestCode(inbox, email));
}
