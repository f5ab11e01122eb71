import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createSyncClient } from '@paytide/mobile/src/services/sync/syncClient';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'packages/backend/.venv/bin/python');

function waitForAddress(serverProcess) {
    return new Promise((resolve, reject) => {
        let output = '';
        const readOutput = (chunk) => {
            output += chunk;
            const match = /listening on (\S+)\n/.exec(output);
            if (match) {
                resolve(match[1]);
            }
        };
        serverProcess.stdout.on('data', readOutput);
        serverProcess.stderr.on('data', readOutput);
        serverProcess.on('error', reject);
        serverProcess.on('exit', (code) => reject(new Error(`Exit code ${code}: ${output}`)));
    });
}

/** Converts `{maxPageRows: 5}` to `{MAX_PAGE_ROWS: '5'}`. */
function toEnvironmentVariables(settings) {
    return Object.fromEntries(
        Object.entries(settings).map(([name, value]) => [
            name.replace(/[A-Z]/g, '_$&').toUpperCase(),
            String(value),
        ]),
    );
}

/**
 * Starts dev/server.py on a free loopback port, with its database in `dataDirectory`. `limits`
 * override the server's defaults, under the names that `createFakeSync` takes. `databaseBytes`
 * is the content of an existing database.
 */
export async function startFlaskServer(limits = {}, databaseBytes = undefined) {
    const variables = toEnvironmentVariables({ maxRegistrationsPerHour: 1000, ...limits });
    const dataDirectory = mkdtempSync(path.join(tmpdir(), 'paytide-test-'));
    const databasePath = path.join(dataDirectory, 'sync.sqlite3');
    if (databaseBytes) {
        writeFileSync(databasePath, databaseBytes);
    }
    const serverProcess = spawn(
        PYTHON_PATH,
        ['dev/server.py', '--port', '0', '--database', databasePath],
        { cwd: ROOT_DIRECTORY, env: { ...process.env, ...variables } },
    );
    const baseUrl = await waitForAddress(serverProcess);
    return {
        client: createSyncClient({ baseUrl, allowsHttp: true }),
        dataDirectory,
        async stopServer() {
            serverProcess.kill();
            await once(serverProcess, 'exit');
            rmSync(dataDirectory, { recursive: true });
        },
    };
}
