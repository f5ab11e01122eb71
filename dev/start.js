/** `npm run dev`: starts the app and the sync server, and passes its arguments to the server. */
const { existsSync } = require('node:fs');

const { concurrently } = require('concurrently');

const PYTHON = 'packages/backend/.venv/bin/python';
const INSTALL_COMMAND =
    'python3 -m venv packages/backend/.venv && ' +
    'packages/backend/.venv/bin/pip install -r packages/backend/requirements-dev.txt';

const commands = [
    {
        name: 'app',
        // Port 8081 stays free for the bundler of `npm run ios` and `npm run android`.
        command: 'expo start dev --web --port 8090',
        env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    },
];

if (existsSync('packages/backend/.venv/bin/flask')) {
    commands.push({ name: 'server', command: `${PYTHON} dev/server.py {@}` });
} else {
    console.log(
        "The sync server's packages are not installed, so the app starts without it. " +
            `To install them, run:\n\n    ${INSTALL_COMMAND}\n`,
    );
}

concurrently(commands, { additionalArguments: process.argv.slice(2) }).result.catch(() => {
    process.exitCode = 1;
});
