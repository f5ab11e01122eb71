import { useTranslation } from 'react-i18next';

import { HIDDEN_AMOUNT } from '../../locales/formatters';
import AppText from '../AppText';
import Touchable from '../Touchable';

/** The button that takes the place of the input of a masked amount field called `label`. */
function MaskedAmount({ label, textStyle, ...touchableProps }) {
    const { t } = useTranslation();
    return (
        <Touchable aria-label={t('common.hiddenAmount', { label })} {...touchableProps}>
            <AppText aria-hidden style={textStyle}>
                {HIDDEN_AMOUNT}
            </AppText>
        </Touchable>
    );
}

export default MaskedAmount;
