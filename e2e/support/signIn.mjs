/** Submits `email` on the Badge tab, which must show the email step. */
export async function requestSignInCode(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

/**
 * Signs in on the Badge tab with the code from the SMTP sink, and waits for the outcome: a badge of
 * any status, or the message that `email` has no registration.
 */
export async function signIn({ page, readSignInCode }, email) {
  await requestSignInCode(page, email);
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(await readSignInCode(email));
  await page
    .getByRole('button', { name: 'Refresh badge' })
    .or(page.getByText('No registration found for this email'))
    .waitFor();
}
