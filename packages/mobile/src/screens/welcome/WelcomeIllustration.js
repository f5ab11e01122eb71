import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import ItemTile from '../../components/ItemTile';
import { useTheme } from '../../hooks/useTheme';

const TILE_SIZE = 34;
const TILE_GAP = 8;
const START_LEVEL = 80;

/** Each step of the line: its position and its new level, as percentages from the top left. */
const STEPS = [
    { icon: 'pay', x: 9, y: 42 },
    { icon: 'home', x: 26, y: 64 },
    { icon: 'electricity', x: 42, y: 73 },
    { icon: 'pay', x: 58, y: 30 },
    { icon: 'phone', x: 75, y: 39 },
    { icon: 'car', x: 90, y: 52 },
];

const LINE_PATH = `M0 ${START_LEVEL}${STEPS.map(({ x, y }) => `H${x}V${y}`).join('')}H100`;

/** A balance line that rises with each pay and falls with each bill. It is decoration. */
function WelcomeIllustration() {
    const { colors } = useTheme();
    return (
        <View aria-hidden style={styles.frame}>
            <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
                <Defs>
                    <LinearGradient id="welcomeFill" x1="0" y1="0" x2="0" y2="1">
                        <Stop offset="0" stopColor={colors.balanceLine} stopOpacity={0.3} />
                        <Stop offset="1" stopColor={colors.balanceLine} stopOpacity={0} />
                    </LinearGradient>
                </Defs>
                <Path d={`${LINE_PATH}V100H0Z`} fill="url(#welcomeFill)" />
                <Path
                    d={LINE_PATH}
                    fill="none"
                    stroke={colors.balanceLine}
                    strokeWidth={2.5}
                    strokeLinejoin="round"
                    vectorEffect="non-scaling-stroke"
                />
            </Svg>
            {STEPS.map(({ icon, x, y }, index) => {
                const top = Math.min(y, STEPS[index - 1]?.y ?? START_LEVEL);
                return (
                    <View key={x} style={[styles.tile, { left: `${x}%`, top: `${top}%` }]}>
                        <ItemTile icon={icon} size={TILE_SIZE} />
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { width: '100%', maxHeight: 240, aspectRatio: 1.8 },
    tile: { position: 'absolute', marginLeft: -TILE_SIZE / 2, marginTop: -TILE_SIZE - TILE_GAP },
});

export default WelcomeIllustration;
