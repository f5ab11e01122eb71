import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../../constants/theme';
import EmptyState from '../EmptyState';

/** Replaces the whole app when it cannot continue. It takes the props of EmptyState. */
function FailureView(props) {
    return (
        <SafeAreaView style={styles.screen}>
            <EmptyState icon="alert-circle-outline" {...props} />
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    screen: {
        flex: 1,
        justifyContent: 'center',
        padding: SPACING.md,
        backgroundColor: COLORS.background,
    },
});

export default FailureView;
