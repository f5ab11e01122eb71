import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import { i18n } from '../../locales/i18n';
import { TEXT_STYLES } from './textStyles';
import WidgetText from './WidgetText';

const ICON_SIZE = 26;

const ICON_PATHS = {
    refresh: 'M19 13.5a7 7 0 1 1-7-7h3.5M12.5 3L16 6.5 12.5 10',
    chooseAccount:
        'M5 7h14a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V9a2 2 0 0 1 2-2z' +
        'M3 10V7.5a2 2 0 0 1 1.6-2L17 3.6a1.8 1.8 0 0 1 2 1.8V7M16 13.5h1',
};

function buildIconSvg(path, color) {
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
        <path d="${path}" fill="none" stroke="${color}" stroke-width="1.5"
            stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`;
}

/** An icon and an instruction in place of the figures. `kind` is 'refresh' or 'chooseAccount'. */
function WidgetMessage({ kind, colors }) {
    return (
        <FlexWidget style={{ height: 'match_parent', justifyContent: 'space-between' }}>
            <SvgWidget
                svg={buildIconSvg(ICON_PATHS[kind], colors.accentText)}
                style={{ width: ICON_SIZE, height: ICON_SIZE }}
            />
            <WidgetText
                text={i18n.t(`widget.${kind}`)}
                color={colors.text}
                style={TEXT_STYLES.value}
                maxLines={3}
            />
        </FlexWidget>
    );
}

export default WidgetMessage;
