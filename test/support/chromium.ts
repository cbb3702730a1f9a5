/** How tests and scripts start the Chromium that is installed on the machine. */
import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = () => COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath() ?? undefined,
  args: [
    '--enable-unsafe-swiftshader',
    // No name but this machine's resolves, so nothing can reach a live service.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
  ],
};
