import {memo, useId, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, RadialGradient, Rect, Stop} from 'react-native-svg';
import {colors} from '../../theme';

const RAMPS = {
  page: {stops: [colors.pageTop, colors.page, colors.pageFoot], slant: 0},
  timer: {stops: [colors.primary, colors.primaryDeep], slant: 1},
};

interface Props {
  kind: keyof typeof RAMPS;
}

/** A gradient behind its parent's content. The page's has a soft glow at the right edge. */
const GradientBackground: FC<Props> = ({kind}) => {
  const id = useId();
  const {stops, slant} = RAMPS[kind];
  return (
    <View aria-hidden style={styles.behind}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={slant} y2={1}>
            {stops.map((color, index) => (
              <Stop key={color} offset={index / (stops.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
          <RadialGradient id={`${id}glow`} cx={104} cy={42} r={52} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.glow} stopOpacity={0.5} />
            <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
        {kind === 'page' && <Rect width={100} height={100} fill={`url(#${id}glow)`} />}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  behind: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});

export default memo(GradientBackground);
