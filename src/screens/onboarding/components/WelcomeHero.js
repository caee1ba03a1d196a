import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useSelector} from 'react-redux';
import {BrandMark, Row, Text} from '~components/common';
import {createStyles, useColors} from '~context/ThemeContext';
import {selectMarket} from '~redux/marketSlice';
import {radii, skylineColors, spacing} from '~theme';
import {formatNumber, formatPrice} from '~translations';

const MARK_SIZE = 36;
const SCENE_WIDTH = 390;
const SCENE_HEIGHT = 204;

const PriceBubble = ({amount, color, style}) => {
  const styles = useStyles();
  const market = useSelector(selectMarket);

  return (
    <View style={[styles.bubble, {backgroundColor: color}, style]}>
      <View style={[styles.bubbleTail, {backgroundColor: color}]} />
      <Text allowFontScaling={false} weight="bold" color="onAccent">
        {market ? formatPrice(amount, market.currency) : formatNumber(amount)}
      </Text>
    </View>
  );
};

export const WelcomeHeader = ({isRounded}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Row
      style={[styles.header, isRounded && styles.rounded, {paddingTop: insets.top + spacing.md}]}>
      <BrandMark size={MARK_SIZE} />
      <Text variant="title" color="onBrand">
        {t('common.appName')}
      </Text>
    </Row>
  );
};

/** An illustration of a house with three sample prices. */
export const WelcomeHero = () => {
  const styles = useStyles();
  const colors = useColors();

  return (
    <View aria-hidden style={[styles.scene, styles.rounded]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}>
        <Circle cx={195} cy={208} r={170} fill={skylineColors.halo} />
        <Circle cx={195} cy={208} r={118} fill={skylineColors.halo} />
        <Path
          d="M36 144h44v62H36zM86 168h36v38H86zM268 160h36v46h-36zM310 136h42v70h-42z"
          fill={skylineColors.building}
        />
        <Path d="M138 130l57-46 57 46v76H138z" fill={skylineColors.wall} />
        <Path
          d="M126 136l69-54 69 54"
          fill="none"
          stroke={colors.accent}
          strokeWidth={10}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d="M180 206v-34a15 15 0 0 1 30 0v34z" fill={colors.brand} />
        <Rect x={150} y={150} width={18} height={20} rx={2} fill={skylineColors.glass} />
        <Rect x={222} y={150} width={18} height={20} rx={2} fill={skylineColors.glass} />
      </Svg>
      <PriceBubble amount={320} color={colors.onBrand} style={styles.startBubble} />
      <PriceBubble amount={250} color={colors.accent} style={styles.centerBubble} />
      <PriceBubble amount={410} color={colors.onBrand} style={styles.endBubble} />
    </View>
  );
};

const useStyles = createStyles(colors => ({
  header: {backgroundColor: colors.brand, paddingBottom: spacing.lg, paddingHorizontal: spacing.lg},
  rounded: {borderBottomEndRadius: radii.header, borderBottomStartRadius: radii.header},
  scene: {
    aspectRatio: SCENE_WIDTH / SCENE_HEIGHT,
    backgroundColor: colors.brand,
    overflow: 'hidden',
    width: '100%',
  },
  bubble: {
    alignItems: 'center',
    borderRadius: radii.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    position: 'absolute',
  },
  bubbleTail: {
    bottom: -spacing.xs,
    height: spacing.md,
    position: 'absolute',
    transform: [{rotate: '45deg'}],
    width: spacing.md,
  },
  startBubble: {start: '7%', top: '32%'},
  centerBubble: {alignSelf: 'center', top: '8%'},
  endBubble: {end: '7%', top: '29%'},
}));
