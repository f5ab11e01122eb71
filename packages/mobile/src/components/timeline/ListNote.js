import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import AppText from '../AppText';

/** A centred caption that stands in for rows or ends a list. */
function ListNote({ style, children }) {
    return (
        <AppText variant="caption" style={[styles.note, style]}>
            {children}
        </AppText>
    );
}

const styles = StyleSheet.create({
    note: { paddingVertical: SPACING.sm, textAlign: 'center' },
});

export default ListNote;
