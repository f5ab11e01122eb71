import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../AppText';

/** The text under a field. The message of `error` is a key of the `validation` strings. */
function FieldMessage({ hint, error, style }) {
    const { t } = useTranslation();
    const errorText = error && t([`validation.${error.message}`, 'validation.valueInvalid']);
    useAnnouncement(errorText);
    if (error) {
        return (
            <AppText role="alert" variant="caption" color="negative" style={style}>
                {errorText}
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
