import { readStatement } from '..';

/** Reads `lines` as a UTF-8 file, for an American account unless `options` says otherwise. */
export function readLines(lines, options) {
    return readBytes(Buffer.from(lines.join('\r\n')), options);
}

export function readBytes(buffer, options) {
    return readStatement(new Uint8Array(buffer), { locale: 'en-US', currency: 'USD', ...options });
}

export function listAmounts({ transactions }) {
    return transactions.map(({ amount }) => amount);
}

export function listDates({ transactions }) {
    return transactions.map(({ date }) => date);
}
