import { turnBetween } from '@pesantren/islamic';
import { memo, useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { t } from '../../../locales/translate';
import { moveTo } from '../../../stores/motion';
import { colors } from '../../../theme';

const SIZE = 240;
const ticks = Array.from({ length: 36 }, (_, index) => index * 10);

const Face = memo(function Face({ bearing }: { bearing: number }) {
  return (
    <Svg width={SIZE} height={SIZE} viewBox="-120 -120 240 240">
      <Circle r={118} fill={colors.accentTint} stroke={colors.accentSoft} strokeWidth={2} />
      {ticks.map((angle) => (
        <Line
          key={angle}
          y1={-113}
          y2={angle % 90 ? -108 : -103}
          stroke={colors.accentInk}
          transform={`rotate(${angle})`}
        />
      ))}
      {t('islamic.qibla.points')
        .split(' ')
        .map((letter, quarter) => (
          <G key={quarter} transform={`rotate(${quarter * 90}) translate(0 -90) rotate(${-quarter * 90})`}>
            <SvgText
              y={5}
              fontSize={15}
              fontWeight="700"
              fontFamily="sans-serif"
              textAnchor="middle"
              fill={quarter ? colors.inkOnTint : colors.danger}
            >
              {letter}
            </SvgText>
          </G>
        ))}
      <G transform={`rotate(${bearing})`}>
        <Path d="M0 -52 L15 22 L0 12 L-15 22 Z" fill={colors.accentInk} />
        <G transform={`translate(0 -68) rotate(${-bearing})`}>
          <Rect x={-10} y={-10} width={20} height={20} rx={2} fill={colors.charcoal} />
          <Rect x={-10} y={-5} width={20} height={3} fill={colors.gold} />
        </G>
      </G>
    </Svg>
  );
});

/** A compass card with a needle to the Kaaba, turned so that `heading` is at the top. */
export function QiblaDial({ bearing, heading }: { bearing: number; heading: number }) {
  const [rotation] = useState(() => new Animated.Value(0));
  // Summed turn by turn, so that passing north does not spin the card the long way round.
  const turned = useRef(0);
  useEffect(() => {
    turned.current += turnBetween(turned.current, heading);
    moveTo(rotation, turned.current);
  }, [rotation, heading]);
  const rotate = rotation.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '-360deg'] });
  return (
    <Animated.View aria-hidden style={{ transform: [{ rotate }] }}>
      <Face bearing={bearing} />
    </Animated.View>
  );
}
