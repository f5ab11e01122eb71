import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../constants/theme';
import Surface from './Surface';

/** A rounded surface that spaces its children evenly. */
function Card({ style, ...viewProps }) {
    return <Surface style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    card: { gap: SPACING.sm + SPACING.xs, padding: SPACING.md + 2, borderRadius: RADII.card },
});

export default Card;
