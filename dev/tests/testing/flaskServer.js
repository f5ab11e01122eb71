import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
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

/** Starts dev/server.py on a free loopback port, with its database in `dataDirectory`. */
export async function startFlaskServer() {
    const dataDirectory = mkdtempSync(path.join(tmpdir(), 'paytide-test-'));
    const databasePath = path.join(dataDirectory, 'sync.sqlite3');
    const serverProcess = spawn(
        PYTHON_PATH,
        ['dev/server.py', '--port', '0', '--database', databasePath],
        { cwd: ROOT_DIRECTORY, env: { ...process.env, MAX_REGISTRATIONS_PER_HOUR: '1000' } },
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
