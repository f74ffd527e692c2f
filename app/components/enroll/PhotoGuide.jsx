import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

const PHONE_OUTLINE = <Rect x={83} y={72} width={134} height={256} rx={24} />;

const SHAPES = {
  front: (
    <>
      {PHONE_OUTLINE}
      <Path d="M134 114h32M134 294h32" />
    </>
  ),
  back: (
    <>
      {PHONE_OUTLINE}
      <Rect x={100} y={92} width={32} height={86} rx={16} />
    </>
  ),
  imei: <Rect x={40} y={132} width={220} height={136} rx={14} />,
  box: <Rect x={66} y={74} width={168} height={252} rx={12} />,
};

/** The outline in which the subject of a photo `kind` goes. A dark edge keeps it visible on white. */
export function PhotoGuide({ kind }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="25 20 250 360">
        <G fill="none" stroke="rgba(11, 12, 18, 0.3)" strokeWidth={4.5} strokeLinecap="round">
          {SHAPES[kind]}
        </G>
        <G fill="none" stroke="#FFFFFF" strokeWidth={2.5} strokeLinecap="round">
          {SHAPES[kind]}
        </G>
      </Svg>
    </View>
  );
}
