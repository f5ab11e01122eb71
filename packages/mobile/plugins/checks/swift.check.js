const assert = require('node:assert/strict');
const { test } = require('node:test');

const swiftGrammar = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');

const { SWIFT_SOURCES } = require('./swiftSources');

registerDynamicLanguage({ swift: swiftGrammar });

/** tree-sitter recovers from an error with an ERROR node, or by inserting an empty token. */
function listErrorLines(node) {
    const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
    return isError ? [node.range().start.line + 1] : node.children().flatMap(listErrorLines);
}

const parseSwift = (source) => parse('swift', source).root();

test('the parser reports an incomplete declaration and an unclosed call', () => {
    assert.notDeepEqual(listErrorLines(parseSwift('struct A { let x = }')), []);
    assert.notDeepEqual(listErrorLines(parseSwift('func a() { b(1 }')), []);
});

for (const [name, source] of Object.entries(SWIFT_SOURCES)) {
    test(`${name} has no syntax error`, () => {
        assert.deepEqual(listErrorLines(parseSwift(source)), []);
    });
}

test('Snapshot.swift imports only Foundation', () => {
    assert.deepEqual(SWIFT_SOURCES['Snapshot.swift'].match(/^import .+/gm), ['import Foundation']);
});
