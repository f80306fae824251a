import which from 'which';

/** Playwright's launch options for the Chromium on PATH, kept from calling out on its own. */
export function chromiumOptions() {
  const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find((path) => path !== null);
  if (!executablePath) throw new Error('Install Chromium, and put it on PATH as `chromium`.');

  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--disable-sync',
      '--disable-gpu',
    ],
  };
}
