import type { Page } from '@playwright/test';

/** Gives the page one of Chromium's virtual authenticators, which approves every prompt. */
export async function attachAuthenticator(page: Page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('WebAuthn.enable');
  const attach = () =>
    browser.send('WebAuthn.addVirtualAuthenticator', {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    });
  let attached = await attach();

  return {
    async swapForEmpty() {
      await browser.send('WebAuthn.removeVirtualAuthenticator', attached);
      attached = await attach();
    },
  };
}
