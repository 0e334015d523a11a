import which from 'which';

export function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium was not found on PATH; set CHROMIUM_PATH to its executable');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
