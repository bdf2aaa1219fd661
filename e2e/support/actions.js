import { API_URL } from './environment';

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Presses the first row or card that contains `text`. */
export function pressRow(page, text) {
  return page.getByRole('button', { name: text }).first().click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** `value` is "2027-01-31" for a date field and "09:30" for a time field. */
export async function pickDate(page, label, value) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByTestId('date-picker').fill(value);
  await page.getByRole('dialog', { name: label }).getByRole('button').last().click();
}

/** Screens below the top one stay in the document, so a text locator must skip hidden matches. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Leaves matching API requests unanswered, which keeps a screen loading or busy. */
export function stallRequests(page, pathPattern) {
  return page.route(`${API_URL}${pathPattern}`, () => {});
}

export function failRequests(page, pathPattern) {
  return page.route(`${API_URL}${pathPattern}`, (route) =>
    route.fulfill({
      status: 500,
      json: { code: 'internal_error' },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
}
