const { getControl, getDialog, getText, pressButton } = require('../support/app');
const { openSettings } = require('../support/settings');
const {
    leaveScreen,
    openJoinScreen,
    revealSyncCode,
    submitSyncCode,
    turnSyncOn,
} = require('../support/sync');

const FAKE_SERVER = { example: 'typical', sync: 'fake' };

module.exports = [
    {
        name: 'sync-on',
        parameters: FAKE_SERVER,
        async open(page) {
            await turnSyncOn(page);
            await getText(page, /^Last synced today/).waitFor();
        },
    },
    {
        name: 'sync-not-set-up',
        parameters: { example: 'typical', api: '' },
        async open(page) {
            await openSettings(page);
            await getText(page, 'Sync is not set up').waitFor();
        },
    },
    {
        name: 'sync-code',
        parameters: { ...FAKE_SERVER, device: 'Motorola edge 50 ultra, the one in the kitchen' },
        async open(page) {
            await turnSyncOn(page);
            await revealSyncCode(page);
            await getText(page, /^Motorola/).waitFor();
        },
    },
    {
        name: 'sync-code-offline',
        parameters: { example: 'typical', sync: 'offline' },
        async open(page) {
            await turnSyncOn(page);
            await pressButton(page, /^Sync code/);
            await getText(page, "Can't load the list of phones.").waitFor();
        },
    },
    {
        name: 'sync-delete-dialog',
        parameters: FAKE_SERVER,
        async open(page) {
            await turnSyncOn(page);
            await pressButton(page, /^Delete cloud copy/);
            await getDialog(page).waitFor();
        },
    },
    {
        name: 'sync-banner',
        parameters: { example: 'typical', sync: '500' },
        async open(page) {
            await turnSyncOn(page);
            await leaveScreen(page, 'Settings');
            await getControl(page, 'button', 'Retry').waitFor();
        },
    },
    {
        name: 'sync-banner-unauthorized',
        parameters: { example: 'typical', sync: '401', conflicts: 'conflicts' },
        async open(page) {
            await turnSyncOn(page);
            await leaveScreen(page, 'Settings');
            await getControl(page, 'button', 'Reconnect').waitFor();
        },
    },
    ...['typical', 'longNames', 'largest'].map((example) => ({
        name: 'sync-review',
        parameters: { example, conflicts: 'conflicts' },
        async open(page) {
            await pressButton(page, 'Review');
            await getText(page, /^Everything else was merged/).waitFor();
        },
    })),
    {
        name: 'sync-review-empty',
        parameters: { example: 'typical', conflicts: 'conflicts' },
        async open(page) {
            await pressButton(page, 'Review');
            await pressButton(page, 'Leave deleted');
            await pressButton(page, 'Use the other');
            await pressButton(page, 'Looks right');
            await getControl(page, 'button', 'Use the other').waitFor({ state: 'detached' });
            await pressButton(page, 'Keep');
            await getText(page, 'Nothing to review').waitFor();
        },
    },
    {
        name: 'sync-reconnect',
        parameters: { example: 'typical', sync: '401' },
        async open(page) {
            await turnSyncOn(page);
            await pressButton(page, 'Reconnect');
            await pressButton(page, /^Try this phone's code/);
            await getText(page, /^This phone has no code that works/).waitFor();
        },
    },
    {
        name: 'sync-join-error',
        parameters: { sync: 'fake' },
        async open(page) {
            await openJoinScreen(page);
            await submitSyncCode(page, 'ABCD-EFGH');
            await getText(page, /^A sync code has 24 characters/).waitFor();
        },
    },
    {
        name: 'sync-join-connected',
        parameters: FAKE_SERVER,
        async open(page) {
            await turnSyncOn(page);
            await pressButton(page, /^Join with a code/);
            await getText(page, /^With a different code/).waitFor();
        },
    },
    {
        name: 'sync-join-not-set-up',
        parameters: { api: '' },
        async open(page) {
            await openJoinScreen(page);
            await getText(page, 'Sync is not set up').waitFor();
        },
    },
];
