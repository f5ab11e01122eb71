import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Touchable from '../Touchable';

/** The title and the arrows of a DatePicker. `onPage` receives -1 or 1. */
function PickerHeader({ view, title, hasPrevious, hasNext, onPage, onTitlePress }) {
    const { t } = useTranslation();
    const arrowProps = { size: 20, color: 'accentText', isRepeatable: true };
    useChangeAnnouncement(title);
    return (
        <View style={styles.header}>
            <Touchable
                aria-label={t('datePicker.titleButton', { title, context: view })}
                testID="date-picker/title"
                style={styles.titleButton}
                onPress={onTitlePress}
            >
                <AppText variant="strong" style={styles.title}>
                    {title}
                </AppText>
                <Icon
                    name={view === 'years' ? 'chevron-up' : 'chevron-down'}
                    size={14}
                    color="accentText"
                />
            </Touchable>
            <IconButton
                {...arrowProps}
                icon="chevron-back"
                label={t(`datePicker.previous.${view}`)}
                disabled={!hasPrevious}
                onPress={() => onPage(-1)}
            />
            <IconButton
                {...arrowProps}
                icon="chevron-forward"
                label={t(`datePicker.next.${view}`)}
                disabled={!hasNext}
                onPress={() => onPage(1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center' },
    titleButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    title: { flexShrink: 1 },
});

export default PickerHeader;
