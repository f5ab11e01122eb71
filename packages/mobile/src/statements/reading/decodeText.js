import { normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

import { StatementError } from '../StatementError';

/** chardet runs about 30 recognizers over its input, which is too slow for a whole file. */
const SAMPLE_BYTE_COUNT = 4096;

/** The leading bytes of a PDF, of a zip archive (xlsx, ods, numbers) and of an xls file. */
const SIGNATURES = [
    { code: 'pdf', prefix: '%PDF-' },
    { code: 'workbook', prefix: 'PK\x03\x04' },
    { code: 'workbook', prefix: '\xd0\xcf\x11\xe0' },
];

/** Some banks' ".xls" is an HTML table or an XML spreadsheet. */
const MARKUP_WORKBOOK_PATTERN = /^\s*<[^]{0,2000}?\b(?:html|table|Workbook)\b/i;

/** Returns the part of `bytes` around the first byte outside ASCII, where encodings differ. */
function getSample(bytes) {
    let index = 0;
    while (index < bytes.length && bytes[index] < 0x80) {
        index += 1;
    }
    const offset = index === bytes.length ? 0 : Math.max(0, index - SAMPLE_BYTE_COUNT / 2) & ~3;
    return bytes.subarray(offset, offset + SAMPLE_BYTE_COUNT);
}

/** Returns the text of `bytes` with "\n" line ends, or throws when it is not a text file. */
export function decodeText(bytes) {
    if (bytes.length === 0) {
        throw new StatementError('empty');
    }
    const head = String.fromCharCode(...bytes.subarray(0, 8));
    const signature = SIGNATURES.find(({ prefix }) => head.startsWith(prefix));
    if (signature) {
        throw new StatementError(signature.code);
    }
    const encoding = normalizeEncoding(detect(getSample(bytes)) ?? '');
    if (!encoding || encoding === 'replacement') {
        throw new StatementError('unreadable');
    }
    const text = new TextDecoder(encoding).decode(bytes);
    if (text.slice(0, SAMPLE_BYTE_COUNT).includes('\0')) {
        throw new StatementError('unreadable');
    }
    if (MARKUP_WORKBOOK_PATTERN.test(text) && !text.includes('<OFX')) {
        throw new StatementError('workbook');
    }
    return text.split('\r\n').join('\n').split('\r').join('\n');
}
