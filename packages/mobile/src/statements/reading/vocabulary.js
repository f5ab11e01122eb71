/** The words of bank exports, folded. They are hints: a column's values decide what it can be. */
import { foldText, splitTerms, toAlternation } from '../text';

/** A header has the first role with a match. A term matches anywhere, unless it has `\b`. */
const HEADER_TERMS = {
    valueDate: 'value_?date valuta(?:datum|dag) wertstellung date_de_valeur fecha_valor rentedatum',
    date: 'date datum fecha \\bdat[ao]\\b buchungstag \\bposted\\b',
    balance: 'balance \\bbal\\b saldo solde kontostand zustatek',
    foreign: 'original foreign \\blocal\\b fremd ursprung exchange \\brate\\b kurs',
    fee: '\\bfees?\\b commission gebuhr \\btax\\b \\bvat\\b',
    category: 'categor kategor \\bclass\\b \\btags?\\b \\bstat(?:us|e)\\b \\btime\\b',
    identifier: `
        \\bid\\b \\bno\\b \\bnr\\b \\bn° # number nummer numero iban \\bbic\\b \\bcode\\b
        identifi \\bche(?:ck|que)\\b ^account(?:_name)?$ ^konto(?:name)?$`,
    payee: `
        payee merchant counter_?party beneficia empf(?:a|ae)nger auftraggeber begunstigte
        \\bname\\b \\bnaam\\b \\bnom\\b`,
    description: `
        desc detail narrati particulars memo libelle verwendungszweck beschreibung concepto
        omschrijving causale`,
    type: 'typ buchungstext',
    debit: `
        debit withdraw \\bout\\b outflow \\bsoll\\b belastung ausgang \\bcargos?\\b \\bdebe\\b
        addebit uscite \\baf\\b \\bdr\\b spent \\bcharges?\\b`,
    credit: `
        credit deposit \\bin$ \\bin_\\( inflow \\bhaben\\b gutschrift eingang \\babonos?\\b
        \\bhaber\\b entrate \\bbij\\b \\bcr\\b received`,
    amount: 'amount betrag umsatz montant import[eo] bedrag belopp belop kwota castka valor \\bvalue\\b',
};

const HEADER_PATTERNS = Object.entries(HEADER_TERMS).map(([role, terms]) => ({
    role,
    pattern: new RegExp(toAlternation(terms)),
}));

const DEBIT_WORDS = `- d db dr dbit debit debet debito withdrawal out outgoing expense
    s soll af cargo`;
const CREDIT_WORDS = `+ c cr crdt credit kredit credito deposit in incoming income
    h haben bij abono`;
const SIGNS_BY_WORD = new Map([
    ...splitTerms(DEBIT_WORDS).map((word) => [word, -1]),
    ...splitTerms(CREDIT_WORDS).map((word) => [word, 1]),
]);

const PENDING_STATUSES = new Set(
    splitTerms(`
        pending processing authorised authorized declined reverted failed cancelled canceled
        vorgemerkt umsatz_vorgemerkt en_attente pendiente in_behandeling`),
);

const SUMMARY_TERMS = `
    (?:opening|closing|beginning|ending|starting|previous)_balance(?:_as_of.*)?
    balance(?:_(?:brought|carried))?_forward (?:sub|grand_)?totals?(?:_debits|_credits)?
    anfangssaldo endsaldo summe saldo_(?:inicial|final) (?:ancien|nouveau)_solde`;
const SUMMARY_PATTERN = new RegExp(`^${toAlternation(SUMMARY_TERMS)}:?$`, 'i');

/** Returns the key of HEADER_TERMS that `header` suggests, or null. */
export function findHeaderRole(header) {
    const text = foldText(header.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/_/g, ' '));
    const roles = HEADER_PATTERNS.filter(({ pattern }) => pattern.test(text)).map(
        ({ role }) => role,
    );
    const isSignedAmount = roles[0] === 'debit' && roles.includes('credit');
    return isSignedAmount ? 'amount' : (roles[0] ?? null);
}

/** Returns -1 when `text` is a word for money out, 1 when it is one for money in, and else 0. */
export function getDirectionSign(text) {
    return SIGNS_BY_WORD.get(foldText(text).replace(/\.$/, '')) ?? 0;
}

/** Checks whether `cell` says that its row has not moved money. */
export function isPendingStatus(cell) {
    return PENDING_STATUSES.has(cell.toLowerCase());
}

/** Checks whether `description` is that of a total or a balance. */
export function isSummaryDescription(description) {
    return SUMMARY_PATTERN.test(description);
}
