import escape from 'lodash/escape.js';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  main { max-width: 24rem; margin: 2rem auto; padding: 0 1.25rem }
  h1 { font-size: 1.5rem; line-height: 1.2 }
  fieldset { border: 0; margin: 1rem 0; padding: 0 }
  label { display: flex; align-items: center; justify-content: space-between; gap: 1rem; min-height: 44px }
  input { font: inherit; width: 8rem; padding: .4rem }
  input[type=checkbox] { width: 1.4rem; height: 1.4rem }
  button { font: inherit; font-weight: 600; width: 100%; min-height: 48px; margin-top: .6rem;
    border: 1px solid; border-radius: 12px; background: Canvas; color: CanvasText; cursor: pointer }
  button[value=allow] { background: CanvasText; color: Canvas }`;

export function consentPage(
  name: string,
  choices: Record<string, string>,
  accountId: string,
): string {
  const ticks = Object.entries(choices).map(
    ([scope, wording]) =>
      `<label>${wording}<input type="checkbox" name="${scope}" checked></label>`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${name} stand-in</title>
<style>${STYLE}</style>
<main>
  <h1>Share your ${name} data with Dawnline?</h1>
  <p>This page stands in for ${name}. The account and its data are made up.</p>
  <form method="post">
    <fieldset>${ticks.join('')}</fieldset>
    <fieldset>
      <label>Account number<input name="account" value="${escape(accountId)}" pattern="[1-9][0-9]{0,11}" required></label>
      <label>Days not uploaded yet<input name="lagDays" type="number" value="0" min="0" required></label>
    </fieldset>
    <input type="hidden" name="timeZone">
    <button name="decision" value="allow">Allow</button>
    <button name="decision" value="deny" formnovalidate>Deny</button>
  </form>
</main>
<script>document.forms[0].timeZone.value = Intl.DateTimeFormat().resolvedOptions().timeZone</script>`;
}
