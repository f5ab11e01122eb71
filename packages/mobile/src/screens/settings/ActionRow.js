import { StyleSheet } from 'react-native';

import ErrorBanner from '../../components/ErrorBanner';
import ListRow from '../../components/ListRow';
import { useIsDialogOpen } from '../../components/overlays/DialogHost';
import Spinner from '../../components/Spinner';
import { SPACING } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** A row that runs the asynchronous `onPress`, and shows `describeError(error)` if it rejects. */
function ActionRow({ onPress, describeError, ...rowProps }) {
    const { runAction, isBusy, errorMessage } = useAsyncAction(describeError);
    const isAwaitingAnswer = useIsDialogOpen();
    const isWorking = isBusy && !isAwaitingAnswer;
    return (
        <>
            <ListRow
                aria-busy={isWorking}
                hasChevron={!isWorking}
                trailing={isWorking && <Spinner />}
                onPress={() => runAction(onPress)}
                {...rowProps}
            />
            <ErrorBanner message={errorMessage} style={styles.error} />
        </>
    );
}

const styles = StyleSheet.create({
    error: { marginBottom: SPACING.sm + SPACING.xs },
});

export default ActionRow;
