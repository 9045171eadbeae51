const LOCK = 'dawnline-database';
const NOTICE_AFTER_MS = 500;

function showNotice(): HTMLElement {
  const notice = document.createElement('p');
  notice.role = 'status';
  notice.textContent =
    'Dawnline is open in another tab, and only one tab can use its database. ' +
    'Close that tab and this one will start. For a second device, open a private window.';
  notice.style.cssText =
    'position:fixed;inset:0;margin:auto;padding:24px;max-width:26em;height:fit-content;' +
    'font:17px/1.5 system-ui,sans-serif;text-align:center';
  return document.body.appendChild(notice);
}

/** In a browser SQLite serves one tab, and breaks for good in a second. So tabs take turns. */
export function whenOnlyTab(run: () => void): void {
  let notice: HTMLElement | undefined;
  const timer = setTimeout(() => (notice = showNotice()), NOTICE_AFTER_MS);
  void navigator.locks.request(LOCK, () => {
    clearTimeout(timer);
    notice?.remove();
    run();
    // Never settles, so the lock is held until the tab closes.
    return new Promise(() => undefined);
  });
}
