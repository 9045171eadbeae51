import { test as base, expect, type Page } from '@playwright/test';

export { expect };

/** Chromium logs these itself whenever a request is refused or cut, as many tests intend. */
const NETWORK_NOISE = /Failed to load resource|ERR_INTERNET_DISCONNECTED|Disconnected from Metro/;
/** Reanimated's development build remarks on the setting that these tests run with. */
const MOTION_NOTICE = /Reduced motion setting is enabled/;
/** Paper's TextInput and Snackbar set `useNativeDriver: true`, which react-native-web lacks. */
const NATIVE_DRIVER_NOTICE =
  /^Animated: `useNativeDriver` is not supported because the native animated module is missing\. Falling back to JS-based animation\./;
const KNOWN_MESSAGES = [NETWORK_NOISE, MOTION_NOTICE, NATIVE_DRIVER_NOTICE];

function watchConsole(page: Page, complaints: string[]) {
  page.on('pageerror', (error) => complaints.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isComplaint = ['error', 'warning'].includes(message.type());
    const isExpected = KNOWN_MESSAGES.some((pattern) => pattern.test(message.text()));
    if (isComplaint && !isExpected) complaints.push(message.text());
  });
}

/** Every test also fails on an uncaught error or a console warning. */
export const test = base.extend<{
  complaints: string[];
  newDevice: (options?: object) => Promise<Page>;
}>({
  complaints: [
    async ({ page }, provide) => {
      const complaints: string[] = [];
      watchConsole(page, complaints);
      await provide(complaints);
      expect(complaints).toEqual([]);
    },
    { auto: true },
  ],

  /** Opens another browser profile, which shares nothing with the first. */
  newDevice: async ({ browser, complaints }, provide) => {
    const pages: Page[] = [];
    await provide(async (options) => {
      const page = await (await browser.newContext(options)).newPage();
      watchConsole(page, complaints);
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});
