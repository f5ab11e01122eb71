const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { after, before, test } = require('node:test');

const { parse: parseProject } = require('@bacons/xcode/json');
const { default: plist } = require('@expo/plist');
const { XML } = require('expo/config-plugins');

const { listSwiftMatches } = require('./swiftSources');

const APP_DIRECTORY = path.join(__dirname, '../..');
const PROJECT_FILES = ['app.json', 'package.json', 'assets', 'plugins', 'src', 'targets'];
const ANDROID_MAIN = 'android/app/src/main';
const APP_GROUP_ENTITLEMENTS = { 'com.apple.security.application-groups': ['group.app.paytide'] };
const TEST_TEAM_ID = 'TESTTEAMID';

const outputDirectory = fs.mkdtempSync(path.join(tmpdir(), 'paytide-prebuild-'));
const resolvePath = (...segments) => path.join(outputDirectory, ...segments);
const readText = (...segments) => fs.readFileSync(resolvePath(...segments), 'utf8');
const readPlist = (...segments) => ({ ...plist.parse(readText(...segments)) });
const readXml = (filePath) => XML.parseXMLAsync(readText(ANDROID_MAIN, filePath));
const getName = (element) => element.$['android:name'];

async function readManifest() {
    const { manifest } = await readXml('AndroidManifest.xml');
    return { permissions: manifest['uses-permission'], application: manifest.application[0] };
}

/** Returns the Xcode target called `name`, with a `resolveObject(id)` for its references. */
function readTarget(name) {
    const { objects } = parseProject(readText('ios/Paytide.xcodeproj/project.pbxproj'));
    const resolveObject = (id) => objects[id];
    const target = Object.values(objects).find(
        (object) => object.isa === 'PBXNativeTarget' && object.name === name,
    );
    const settingsList = resolveObject(target.buildConfigurationList).buildConfigurations.map(
        (id) => resolveObject(id).buildSettings,
    );
    return { target, settingsList, resolveObject };
}

before(() => {
    for (const name of PROJECT_FILES) {
        fs.cpSync(path.join(APP_DIRECTORY, name), resolvePath(name), { recursive: true });
    }
    fs.symlinkSync(path.join(APP_DIRECTORY, '../../node_modules'), resolvePath('node_modules'));
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
        cwd: outputDirectory,
        env: {
            ...process.env,
            APPLE_TEAM_ID: TEST_TEAM_ID,
            CI: '1',
            EXPO_NO_TELEMETRY: '1',
            EXPO_OFFLINE: '1',
        },
        stdio: 'pipe',
    });
});

after(() => fs.rmSync(outputDirectory, { recursive: true }));

test('iOS: the extension builds targets/widget for iOS 17', () => {
    const { target, settingsList, resolveObject } = readTarget('PaytideWidget');

    assert.equal(target.productType, 'com.apple.product-type.app-extension');
    assert.equal(resolveObject(target.fileSystemSynchronizedGroups[0]).path, 'widget');
    assert.equal(settingsList.length, 2);
    for (const settings of settingsList) {
        assert.equal(Number(settings.IPHONEOS_DEPLOYMENT_TARGET), 17);
        assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, 'app.paytide.widget');
    }
});

test('iOS: the app embeds the extension', () => {
    const { target, resolveObject } = readTarget('Paytide');
    const copiedPaths = target.buildPhases
        .map(resolveObject)
        .filter(({ isa }) => isa === 'PBXCopyFilesBuildPhase')
        .flatMap(({ files }) => files.map((id) => resolveObject(resolveObject(id).fileRef).path));

    assert.deepEqual(copiedPaths, ['PaytideWidget.appex']);
});

for (const name of ['Paytide', 'PaytideWidget']) {
    test(`iOS: ${name} has the team of APPLE_TEAM_ID and no entitlement but the App Group`, () => {
        for (const settings of readTarget(name).settingsList) {
            assert.equal(settings.DEVELOPMENT_TEAM, TEST_TEAM_ID);
            assert.deepEqual(
                readPlist('ios', settings.CODE_SIGN_ENTITLEMENTS),
                APP_GROUP_ENTITLEMENTS,
            );
        }
    });
}

test('iOS: the app opens paytide:// links', () => {
    const [{ CFBundleURLSchemes }] = readPlist('ios/Paytide/Info.plist').CFBundleURLTypes;

    assert.ok(CFBundleURLSchemes.includes('paytide'));
});

test('iOS: the app asks only for background processing and the local network', () => {
    const infoPlist = readPlist('ios/Paytide/Info.plist');
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    assert.deepEqual(infoPlist.UIBackgroundModes, ['processing']);
    assert.deepEqual(usageKeys, ['NSLocalNetworkUsageDescription']);
});

test('iOS: the extension contains the fonts that it declares', () => {
    const fileNames = fs.readdirSync(resolvePath('targets/widget/generated'));

    assert.deepEqual(
        readPlist('targets/widget/Info.plist').UIAppFonts,
        fileNames.filter((name) => name.endsWith('.ttf')),
    );
});

test('iOS: every string key and asset that the Swift names is generated', () => {
    const { strings } = JSON.parse(readText('targets/widget/generated/Localizable.xcstrings'));
    const assetNames = fs
        .readdirSync(resolvePath('targets/widget/generated/Assets.xcassets'))
        .map((name) => path.parse(name).name);
    const generatedNames = new Set([...Object.keys(strings), ...assetNames]);
    const usedNames = [
        ...listSwiftMatches(/"(widget\.\w+)"/g),
        ...listSwiftMatches(/\b(?:Color|Image)\("(.+?)"\)/g),
    ];

    assert.ok(usedNames.includes('widget.refresh') && usedNames.includes('logo'));
    assert.deepEqual(
        usedNames.filter((name) => !generatedNames.has(name)),
        [],
    );
});

test('iOS: a colour set has the light token, and the dark one for the dark appearance', () => {
    const { colors } = JSON.parse(
        readText('targets/widget/generated/Assets.xcassets/income.colorset/Contents.json'),
    );

    assert.deepEqual(
        colors.map(({ appearances, color }) => [appearances, color.components]),
        [
            [undefined, { red: '0x11', green: '0x70', blue: '0x3D', alpha: '1.000' }],
            [
                [{ appearance: 'luminosity', value: 'dark' }],
                { red: '0x4C', green: '0xD0', blue: '0x71', alpha: '1.000' },
            ],
        ],
    );
});

test('Android: both sizes have a receiver that is not exported', async () => {
    const { application } = await readManifest();

    assert.deepEqual(
        application.receiver.map((receiver) => [getName(receiver), receiver.$['android:exported']]),
        [
            ['.widget.SmallBalance', 'false'],
            ['.widget.MediumBalance', 'false'],
        ],
    );
});

for (const name of ['smallbalance', 'mediumbalance']) {
    test(`Android: ${name} is reconfigurable and updates every 30 minutes`, async () => {
        const { $ } = (await readXml(`res/xml/widgetprovider_${name}.xml`))['appwidget-provider'];

        assert.equal($['android:configure'], 'app.paytide.WidgetConfigurationActivity');
        assert.equal($['android:widgetFeatures'], 'reconfigurable');
        assert.equal($['android:updatePeriodMillis'], '1800000');
    });

    test(`Android: ${name} has a light and a dark preview`, () => {
        const readPreview = (directory) =>
            fs.readFileSync(resolvePath(ANDROID_MAIN, 'res', directory, `${name}_preview.png`));

        assert.ok(!readPreview('drawable').equals(readPreview('drawable-night')));
    });
}

test('Android: the configuration activity is declared and has a class', async () => {
    const { application } = await readManifest();
    const activity = application.activity.find(
        (element) => getName(element) === '.WidgetConfigurationActivity',
    );

    assert.deepEqual(activity['intent-filter'][0].action.map(getName), [
        'android.appwidget.action.APPWIDGET_CONFIGURE',
    ]);
    assert.match(
        readText(ANDROID_MAIN, 'java/app/paytide/WidgetConfigurationActivity.java'),
        /extends RNWidgetConfigurationActivity/,
    );
});

test('Android: the main activity opens paytide:// links', async () => {
    const { application } = await readManifest();
    const activity = application.activity.find((element) => getName(element) === '.MainActivity');
    const linkData = activity['intent-filter'].flatMap(({ data = [] }) => data);

    assert.ok(linkData.some(({ $ }) => $['android:scheme'] === 'paytide'));
});

test('Android: the fonts are assets, named as the theme names them', () => {
    assert.deepEqual(fs.readdirSync(resolvePath(ANDROID_MAIN, 'assets/fonts')), [
        'SpaceGrotesk_400Regular.ttf',
        'SpaceGrotesk_500Medium.ttf',
        'SpaceGrotesk_700Bold.ttf',
    ]);
});

test('Android: backups are off and the app declares no content provider', async () => {
    const { application } = await readManifest();

    assert.equal(application.$['android:allowBackup'], 'false');
    assert.equal(application.provider, undefined);
});

test('Android: the app requests two permissions and blocks the unused ones', async () => {
    const { permissions } = await readManifest();
    const isBlocked = ({ $ }) => $['tools:node'] === 'remove';

    assert.deepEqual(permissions.filter((element) => !isBlocked(element)).map(getName), [
        'android.permission.INTERNET',
        'android.permission.VIBRATE',
    ]);
    assert.deepEqual(permissions.filter(isBlocked).map(getName), [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'com.google.android.c2dm.permission.RECEIVE',
    ]);
});
