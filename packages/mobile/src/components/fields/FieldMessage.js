import { useTranslation } from 'react-i18next';

import AppText from '../AppText';

/** The text under a field. The message of `error` is a key of the `validation` strings. */
function FieldMessage({ hint, error, style }) {
    const { t } = useTranslation();
    if (error) {
        return (
            <AppText role="alert" variant="caption" color="negative" style={style}>
                {t([`validation.${error.message}`, 'validation.valueInvalid'])}
            </AppText>
        );
    }
    return hint ? (
        <AppText variant="caption" style={style}>
            {hint}
        </AppText>
    ) : null;
}

export default FieldMessage;
