import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { button } from './support/buttons';
import { addressOf, expectAccessible, openSignedIn } from './support/journeys';
import { buyPremium } from './support/premium';
import { expect, test } from './support/test';

const input = (page: Page) => page.getByRole('textbox', { name: 'Ask about your data' });
const questions = (page: Page) => page.getByRole('group', { name: 'Your question' });
const answers = (page: Page) => page.getByRole('group', { name: 'Answer', exact: true });

async function ask(page: Page, question: string) {
  await input(page).fill(question);
  await button(page, 'Send').click();
}

test('check 8: Ask AI shows a free user the Paywall, and opens after a purchase', async ({
  page,
}) => {
  await openSignedIn(page, { days: 3 });
  await page.getByRole('tab', { name: 'Ask AI' }).click();
  await buyPremium(page);
  await button(page, 'Use without AI').click();
  await button(page, 'Best night this month?').click();
  await expect(answers(page)).toContainText(/Your longest sleep was \d+.*Calculated without AI/);
});

test('check 9: an answer on HRV cites chips with dates, above the disclaimer', async ({ page }) => {
  await openSignedIn(page, { persona: 'premium', days: 20, path: '/ask' });
  await button(page, 'Agree and continue').click();
  await ask(page, 'How did my HRV change this week?');

  await expect(answers(page)).toContainText(/Your HRV averaged [\d.]+\sms/);
  const chips = answers(page).getByRole('button', { name: /^HRV · \d+.*–.*\d+ \w+/ });
  await expect(chips).toHaveCount(2);
  await expect(page.getByText('Informational only, not medical advice.')).toBeInViewport();
  await expectAccessible(page);

  await button(page, 'See what the AI was shown').click();
  await expect(page.getByRole('dialog')).toContainText('Your average HRV was');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
  await chips.first().click();
  await expect(page).toHaveURL(/trends\?metric=hrv&days=7/);
});

test('on a phone the full briefing leaves last night in view, and opens on a tap', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openSignedIn(page, { persona: 'premium', days: 10 });
  const briefing = page.getByRole('group', { name: 'Morning briefing' });
  const toggle = briefing.getByRole('button', { expanded: false });
  await expect(toggle).toContainText('recovery score');
  await expect(page.getByRole('heading', { name: 'Last night' })).toBeInViewport();
  await toggle.click();
  await expect(briefing.getByRole('button', { name: /^Recovery.* · / })).toBeVisible();
});

test('the chat outlasts a lost connection and a failed model, on every device', async ({
  page,
  newDevice,
}) => {
  const email = await openSignedIn(page, { persona: 'premium', days: 10, path: '/ask' });
  await button(page, 'Agree and continue').click();

  await page.context().setOffline(true);
  await input(page).fill('hrv today');
  await expect(page.getByText('Needs connection')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await page.context().setOffline(false);

  const when = randomUUID();
  const makeModel = (behaviour: string) =>
    page.request.put(`${addressOf(page, 'standIns')}/model/behaviour`, {
      data: { behaviour, when },
    });
  await makeModel('down');
  await page.route('**/assistant/questions', (route) => route.abort(), { times: 1 });
  await ask(page, `Any tips for today? ${when}`);
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await button(page, 'Try again').click();
  await expect(page.getByRole('alert')).toContainText('The AI did not answer');
  await makeModel('faithful');
  await button(page, 'Try again').click();
  await expect(answers(page)).toHaveCount(1);
  await expect(questions(page)).toHaveCount(1);

  const tablet = await newDevice();
  await openSignedIn(tablet, { persona: 'premium', email, path: '/ask' });
  await expect(questions(tablet)).toContainText(when);
  await button(tablet, 'Clear history').click();
  await button(tablet, 'Clear').click();
  await expect(questions(tablet)).toHaveCount(0);
  await ask(page, 'I have chest pain');
  await expect(answers(page)).toHaveText([/emergency number/]);
});
