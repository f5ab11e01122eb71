import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import AppText from './AppText';

/** A large `title` and one line of `description`, which open a screen that has no figure. */
function PageHeading({ title, description }) {
    return (
        <View style={styles.heading}>
            <AppText role="heading" variant="heading">
                {title}
            </AppText>
            <AppText color="textSecondary">{description}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { gap: 2, padding: SPACING.xs, paddingTop: SPACING.sm },
});

export default PageHeading;
