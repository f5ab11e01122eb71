const DOLLAR_CODES =
    `ARS AUD BBD BMD BND BSD BZD CAD CLP COP CUP DOP FJD GYD HKD JMD KYD LRD MXN NAD
    NZD SBD SGD SRD TTD TWD UYU XCD`.split(/\s+/);

/**
 * Symbols that people type but that Intl prints only in some locales. Hermes ignores
 * currencyDisplay 'narrowSymbol' on both platforms, so they cannot be read from a formatter.
 */
const CODES_BY_SYMBOL = {
    'Fr.': ['CHF'],
    元: ['CNY'],
    'Rs.': ['INR', 'LKR', 'MUR', 'NPR', 'PKR'],
    円: ['JPY'],
    원: ['KRW'],
    '؋': ['AFN'],
    '֏': ['AMD'],
    Kz: ['AOA'],
    $: DOLLAR_CODES,
    '₼': ['AZN'],
    KM: ['BAM'],
    '৳': ['BDT'],
    Bs: ['BOB'],
    P: ['BWP'],
    '¥': ['CNY'],
    '₡': ['CRC'],
    Kč: ['CZK'],
    'kr.': ['DKK', 'ISK', 'NOK', 'SEK'],
    'E£': ['EGP'],
    '£': ['FKP', 'GIP', 'SHP', 'SSP', 'SYP'],
    '₾': ['GEL'],
    'GH₵': ['GHS'],
    FG: ['GNF'],
    Q: ['GTQ'],
    L: ['HNL'],
    Ft: ['HUF'],
    Rp: ['IDR'],
    '⃀': ['KGS'],
    '៛': ['KHR'],
    CF: ['KMF'],
    '₩': ['KPW'],
    '₸': ['KZT'],
    '₭': ['LAK'],
    'L£': ['LBP'],
    Ar: ['MGA'],
    '₮': ['MNT'],
    RM: ['MYR'],
    '₦': ['NGN'],
    C$: ['NIO'],
    zł: ['PLN'],
    '₲': ['PYG'],
    lei: ['RON'],
    '₽': ['RUB'],
    RF: ['RWF'],
    Db: ['STN'],
    '฿': ['THB'],
    T$: ['TOP'],
    '₺': ['TRY'],
    '₴': ['UAH'],
    R: ['ZAR'],
    ZK: ['ZMW'],
};

export function listInformalSymbols(currency) {
    return Object.keys(CODES_BY_SYMBOL).filter((symbol) =>
        CODES_BY_SYMBOL[symbol].includes(currency),
    );
}
