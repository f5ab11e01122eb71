import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { isDebtAccount } from '../../forecast';
import { useEditor } from '../../hooks/useEditor';
import { listReconciliationItems, previewReconciliation } from '../../records';
import { findRecord } from '../../records/recordQueries';
import { selectRecords } from '../../store/selectors';
import { selectLocale, selectToday } from '../../store/sessionSlice';
import { convertFigure, createBalanceSchema, getDefaultValues, toItemChanges } from './balanceForm';
import { buildRows } from './balanceRows';

/** Follows the records for as long as they allow the update. After that, Save gives the reason. */
function useUsableRecords(accountId, date) {
    return useSelector(selectRecords, (previousRecords, records) => {
        const isUsable = findRecord(records, 'accounts', accountId)?.startDate <= date;
        return records === previousRecords || !isUsable;
    });
}

/**
 * The state of the balance update of `account`, which starts from the `stored` one if there is one.
 * Unless it `hasFixedDate`, an update belongs to the day on which its balance was last typed, so
 * that midnight never ticks an item that a typed balance cannot hold.
 */
export function useBalanceUpdate({ account, stored, hasFixedDate }) {
    const { id: accountId, type: accountType } = account;
    const locale = useSelector(selectLocale);
    const today = useSelector(selectToday);
    const [typedDate, setTypedDate] = useState(null);
    const [extraKeys, setExtraKeys] = useState([]);
    const [answeredKeys, setAnsweredKeys] = useState([]);
    const date = hasFixedDate ? stored.date : (typedDate ?? stored?.date ?? today);
    const records = useUsableRecords(accountId, date);
    const { currency } = findRecord(records, 'accounts', accountId);
    const isDebt = isDebtAccount({ type: accountType });
    const moneyOptions = useMemo(() => ({ locale, currency }), [locale, currency]);
    const items = useMemo(
        () => listReconciliationItems(records, { accountId, date, extraKeys }),
        [records, accountId, date, extraKeys],
    );
    const listedKeys = useMemo(() => new Set(items.map(({ key }) => key)), [items]);

    const editor = useEditor({
        schema: (values) => createBalanceSchema(values, listedKeys, moneyOptions),
        defaultValues: getDefaultValues(stored, isDebt, moneyOptions),
    });
    const { control, subscribe, setValue } = editor.form;
    useEffect(
        () =>
            subscribe({
                formState: { values: true },
                callback: ({ name, type }) =>
                    name === 'reportedBalance' && type === 'change' && setTypedDate(today),
            }),
        [subscribe, today],
    );

    const answers = useWatch({ control, name: 'answers' });
    const corrections = useWatch({ control, name: 'corrections' });
    const { input, preview, rows } = useMemo(() => {
        const changes = toItemChanges({ answers, corrections }, listedKeys, moneyOptions);
        const nextInput = { accountId, date, ...changes };
        const nextPreview = previewReconciliation(records, nextInput, { today });
        return {
            input: nextInput,
            preview: nextPreview,
            rows: buildRows(items, changes, { date, lateKeys: nextPreview.lateKeys }),
        };
    }, [records, accountId, date, today, items, listedKeys, answers, corrections, moneyOptions]);

    function setAnswer(key, answer) {
        const nextAnswers = { ...answers, [key]: answer };
        if (items.some((item) => item.key === key && item.isCleared === answer.isCleared)) {
            delete nextAnswers[key];
        }
        setValue('answers', nextAnswers, { shouldDirty: true });
        setAnsweredKeys([...answeredKeys, key]);
    }

    return {
        editor,
        records,
        accountId,
        date,
        currency,
        isDebt,
        preview,
        rows,
        corrections,
        touchedKeys: new Set([...answeredKeys, ...corrections.map(({ key }) => key)]),

        /** Replaces the Answer of the item with `key`. A tick that equals its preset is no answer. */
        setAnswer,

        /** Lists `item` if it is not yet listed, as early when it is ahead and otherwise as late. */
        markItem({ key, date: dueDate }) {
            setExtraKeys([...extraKeys, key]);
            setAnswer(key, { isCleared: dueDate > date });
        },

        /** Gives the item with `key` an empty correction, unless it has one. */
        addCorrection(key) {
            if (!corrections.some((correction) => correction.key === key)) {
                setValue('corrections', [...corrections, { key, text: '' }]);
            }
        },

        /** Returns the input of saveReconciliation for the parsed form values. */
        buildInput: ({ reportedBalance }) =>
            typedDate
                ? { ...input, reportedBalance: convertFigure(reportedBalance, isDebt) }
                : input,
    };
}
