import { SafeAreaView } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import EmptyState from '../EmptyState';

/** Replaces the whole app when it cannot continue. It takes the props of EmptyState. */
function FailureView(props) {
    const styles = useStyles();
    return (
        <SafeAreaView style={styles.screen}>
            <EmptyState icon="alert-circle-outline" {...props} />
        </SafeAreaView>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    screen: {
        flex: 1,
        justifyContent: 'center',
        padding: SPACING.md,
        backgroundColor: colors.background,
    },
}));

export default FailureView;
