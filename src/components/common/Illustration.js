import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {useColors} from '~context/ThemeContext';
import {radii, sizes, spacing} from '~theme';
import {Icon} from './Icon';

const ClipboardShape = ({colors}) => (
  <>
    <Rect x={38} y={26} width={84} height={110} rx={12} />
    <Rect x={62} y={18} width={36} height={15} rx={5} fill={colors.primary} />
    <Path d="M55 60h50M55 80h50M55 100h26" stroke={colors.track} strokeWidth={6} />
  </>
);

const PinShape = ({colors}) => (
  <>
    <Ellipse cx={80} cy={126} rx={46} ry={13} stroke={colors.track} fill="none" />
    <Path d="M80 126c-22-24-34-42-34-62a34 34 0 0 1 68 0c0 20-12 38-34 62z" />
    <Circle cx={80} cy={63} r={13} fill={colors.track} stroke="none" />
  </>
);

const TagShape = ({colors}) => (
  <>
    <Path d="M34 42a8 8 0 0 1 8-8h36l50 50a8 8 0 0 1 0 11l-33 33a8 8 0 0 1-11 0l-50-50z" />
    <Circle cx={56} cy={56} r={6} fill={colors.primary} />
    <Path d="M70 88l18-18M84 102l18-18" stroke={colors.track} strokeWidth={6} />
  </>
);

const TruckShape = ({colors}) => (
  <>
    <Path d="M96 62h22l16 20v24h-38z" />
    <Rect x={24} y={44} width={72} height={62} rx={6} />
    <Path d="M38 64h44M38 80h28" stroke={colors.track} strokeWidth={6} />
    <Circle cx={50} cy={108} r={10} fill={colors.primary} />
    <Circle cx={108} cy={108} r={10} fill={colors.primary} />
  </>
);

const BellShape = ({colors}) => (
  <>
    <Circle cx={80} cy={118} r={11} fill={colors.primary} />
    <Path d="M80 24v10" strokeWidth={6} />
    <Path d="M38 114l12-18v-30a30 30 0 0 1 60 0v30l12 18z" />
    <Path d="M64 68a16 16 0 0 1 12-16" stroke={colors.track} strokeWidth={6} fill="none" />
  </>
);

const PhotoShape = ({colors}) => (
  <>
    <Rect x={28} y={38} width={104} height={84} rx={12} />
    <Path d="M42 108l24-32 18 22 12-12 22 22z" fill={colors.track} stroke={colors.track} />
    <Circle cx={104} cy={62} r={8} fill={colors.primary} />
  </>
);

const CloudShape = ({colors}) => (
  <>
    <Path d="M50 114a25 25 0 0 1-2-50 34 34 0 0 1 65 4 23 23 0 0 1-1 46z" />
    <Path d="M60 92h4M78 92h4M96 92h4" stroke={colors.track} strokeWidth={7} />
  </>
);

const ILLUSTRATIONS = {
  jobs: {Shape: ClipboardShape, icon: 'plus'},
  unavailable: {Shape: ClipboardShape, icon: 'exclamation-thick'},
  nearby: {Shape: PinShape, icon: 'magnify'},
  offers: {Shape: TagShape, icon: 'clock-outline'},
  materials: {Shape: TruckShape, icon: 'plus'},
  notifications: {Shape: BellShape, icon: 'check'},
  photos: {Shape: PhotoShape, icon: 'plus'},
  error: {Shape: CloudShape, icon: 'refresh'},
};

/** @param {{name: keyof ILLUSTRATIONS}} props */
export const Illustration = ({name, isSmall}) => {
  const colors = useColors();
  const {Shape, icon} = ILLUSTRATIONS[name];
  const size = isSmall ? sizes.illustrationSmall : sizes.illustration;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Circle cx={80} cy={80} r={80} fill={colors.surfaceTint} />
        <G
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Shape colors={colors} />
        </G>
      </Svg>
      {!isSmall && (
        <View style={[styles.badge, {backgroundColor: colors.accent}]}>
          <Icon name={icon} size={sizes.iconLarge} color="onAccent" />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.round,
    bottom: spacing.xs,
    end: spacing.xs,
    padding: spacing.md,
    position: 'absolute',
  },
});
