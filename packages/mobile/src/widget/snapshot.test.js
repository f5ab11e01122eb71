import { SWIFT_SOURCES } from '../../plugins/checks/swiftSources';
import { snapshotSchema } from './snapshot';

const entrySchema = snapshotSchema.shape.accounts.element;
const daySchema = entrySchema.shape.days.element;

/** Returns the stored properties of a Decodable struct in Snapshot.swift, as `{name: type}`. */
function readSwiftFields(structName) {
    const structPattern = new RegExp(`struct ${structName}: Decodable {([^}]*)}`);
    const [, body] = SWIFT_SOURCES['Snapshot.swift'].match(structPattern);
    const fields = Array.from(body.matchAll(/let (\w+): (.+)/g), ([, name, type]) => [name, type]);
    return Object.fromEntries(fields);
}

function getSwiftType(schema) {
    if (['nullable', 'optional', 'default'].includes(schema.type)) {
        return `${getSwiftType(schema.unwrap())}?`;
    }
    if (schema.type === 'array') {
        return `[${getSwiftType(schema.element)}]`;
    }
    if (schema.type === 'object') {
        return schema === daySchema ? 'SnapshotDay' : 'SnapshotEntry';
    }
    return { boolean: 'Bool', enum: 'String', number: 'Double', string: 'String' }[schema.type];
}

test.each([
    ['Snapshot', snapshotSchema],
    ['SnapshotEntry', entrySchema],
    ['SnapshotDay', daySchema],
])('each field of the Swift struct %s is in the snapshot, with its type', (structName, schema) => {
    const fields = Object.entries(schema.shape).map(([name, field]) => [name, getSwiftType(field)]);

    expect(Object.fromEntries(fields)).toMatchObject(readSwiftFields(structName));
});
