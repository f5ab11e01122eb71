import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button';
import { createAccountOption } from '../../../components/createAccountOption';
import DateField from '../../../components/fields/DateField';
import HeroAmountField from '../../../components/fields/HeroAmountField';
import IconNameField from '../../../components/fields/IconNameField';
import SaveFooter from '../../../components/fields/SaveFooter';
import SegmentedField from '../../../components/fields/SegmentedField';
import SelectField from '../../../components/fields/SelectField';
import SwitchField from '../../../components/fields/SwitchField';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import Sheet from '../../../components/layout/Sheet';
import ListGroup from '../../../components/ListGroup';
import { useCommit } from '../../../hooks/useCommit';
import { useEditor } from '../../../hooks/useEditor';
import { useFormatters } from '../../../hooks/useFormatters';
import { useInitialSelection } from '../../../hooks/useInitialSelection';
import { createSeries, findLatestStatedBalance } from '../../../records';
import { selectRecords, selectScope, selectScopeAccounts } from '../../../store/selectors';
import { selectLocale, selectToday } from '../../../store/sessionSlice';
import { createOneOffSchema, getOneOffDefaults, ONE_OFF_TYPES, toOneOffInput } from './oneOffForm';

/**
 * Adds money out or in on one date, starting from the params `date`, `amount` and `accountId`. On
 * the day of the account's latest balance it counts on top, unless the user says that it is included.
 */
function OneOffSheet({ navigation, route }) {
    const { t } = useTranslation();
    const commit = useCommit();
    const { formatDate } = useFormatters();
    const { currency, accountIds } = useInitialSelection(selectScope);
    const accounts = useInitialSelection(selectScopeAccounts);
    const records = useSelector(selectRecords);
    const locale = useSelector(selectLocale);
    const today = useSelector(selectToday);
    const given = route.params ?? {};
    const editor = useEditor({
        schema: ({ type }) => createOneOffSchema({ type, locale, currency }),
        defaultValues: getOneOffDefaults(
            { accountId: accountIds[0], ...given, date: given.date ?? today },
            { locale, currency },
        ),
    });
    const { control } = editor;
    const [type, date, accountId] = useWatch({ control, name: ['type', 'date', 'accountId'] });
    const balanceDate = findLatestStatedBalance(records, accountId)?.date;

    async function saveOneOff(values) {
        const undoMessage = t('oneOff.added', { name: values.name });
        await commit(createSeries, toOneOffInput(values), { undoMessage });
        editor.closeEditor();
    }

    return (
        <Sheet
            title={t('oneOff.title')}
            subtitle={t('oneOff.purpose')}
            headerAction={
                given.date &&
                !given.amount && (
                    <Button
                        variant="link"
                        label={t('oneOff.otherTypes')}
                        onPress={() => navigation.replace('AddSeries', { date })}
                    />
                )
            }
            footer={<SaveFooter editor={editor} label={t('oneOff.save')} onSave={saveOneOff} />}
        >
            <ScreenScrollView>
                <SegmentedField
                    control={control}
                    name="type"
                    label={t('series.type')}
                    options={ONE_OFF_TYPES.map((value) => ({
                        value,
                        label: t(`oneOff.types.${value}`),
                    }))}
                />
                <HeroAmountField
                    control={control}
                    name="amount"
                    label={t('oneOff.amount')}
                    currency={currency}
                    autoFocus={!given.amount}
                />
                {/* The keyboard covers the lower rows, and this one changes today's balance. */}
                {date === balanceDate && (
                    <ListGroup>
                        <SwitchField
                            control={control}
                            name="isIncluded"
                            label={t('oneOff.included')}
                            hint={t('oneOff.includedHint', {
                                date: formatDate(date),
                                context: date === today ? 'today' : undefined,
                            })}
                        />
                    </ListGroup>
                )}
                <IconNameField
                    control={control}
                    type={type}
                    label={t('common.name')}
                    placeholder={t('oneOff.namePlaceholder')}
                />
                <ListGroup>
                    <DateField
                        control={control}
                        name="date"
                        label={t('oneOff.date')}
                        dateStyle="weekdayMonthDay"
                        hint={
                            date < balanceDate &&
                            t('oneOff.beforeBalance', { date: formatDate(balanceDate) })
                        }
                    />
                    {accounts.length > 1 && (
                        <SelectField
                            control={control}
                            name="accountId"
                            label={t('oneOff.account')}
                            options={accounts.map(createAccountOption)}
                        />
                    )}
                </ListGroup>
            </ScreenScrollView>
        </Sheet>
    );
}

export default OneOffSheet;
