import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { mixColors, type CapsulePalette } from '../../theme/colors';
import {
  BODY_PATH,
  BOTTOM_FOLD_EDGE_PATH,
  BOTTOM_FOLD_PATH,
  ENVELOPE_VIEW_BOX,
  FLAP_EDGE_PATH,
  FLAP_PATH,
  getFlapShadowPath,
  OPEN_FLAP_PATH,
  POCKET_PATH,
} from './envelopeGeometry';

const SHADOW_COLOR = '#28180C';
/** Stacked translucent shapes approximate a blur. */
const FLAP_SHADOW_PATHS = [1, 2, 3, 4.2, 5.5, 7, 8.5, 10.5].map(getFlapShadowPath);
const THUMBNAIL_FLAP_SHADOW_PATH = getFlapShadowPath(6);

interface ShapeProps {
  palette: CapsulePalette;
}

/** An SVG canvas in envelope coordinates that fills its parent. */
export function EnvelopeCanvas({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={ENVELOPE_VIEW_BOX}>
        {children}
      </Svg>
    </View>
  );
}

function GradientPath(props: {
  path: string;
  topColor: string;
  bottomColor: string;
}): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={props.topColor} />
          <Stop offset="1" stopColor={props.bottomColor} />
        </LinearGradient>
      </Defs>
      <Path d={props.path} fill={`url(#${gradientId})`} />
    </>
  );
}

function getLiningColor({ body, seal }: CapsulePalette, shadeRatio: number): string {
  return mixColors(body, seal, shadeRatio);
}

export function InteriorShape({ palette }: ShapeProps): ReactElement {
  return (
    <GradientPath
      path={BODY_PATH}
      topColor={getLiningColor(palette, 0.2)}
      bottomColor={getLiningColor(palette, 0.5)}
    />
  );
}

export function OpenFlapShape({ palette }: ShapeProps): ReactElement {
  return (
    <GradientPath
      path={OPEN_FLAP_PATH}
      topColor={getLiningColor(palette, 0.04)}
      bottomColor={getLiningColor(palette, 0.21)}
    />
  );
}

export function PocketShape({ palette }: ShapeProps): ReactElement {
  return (
    <>
      <Path d={POCKET_PATH} fill={palette.body} />
      <Path d={BOTTOM_FOLD_EDGE_PATH} fill="none" stroke={SHADOW_COLOR} strokeOpacity={0.1} />
      <GradientPath
        path={BOTTOM_FOLD_PATH}
        topColor={mixColors(palette.body, palette.flap, 0.75)}
        bottomColor={mixColors(palette.body, palette.flap, 0.3)}
      />
    </>
  );
}

export function FlapShape({ palette }: ShapeProps): ReactElement {
  return (
    <>
      {FLAP_SHADOW_PATHS.map((path) => (
        <Path key={path} d={path} fill={SHADOW_COLOR} fillOpacity={0.022} />
      ))}
      <GradientPath
        path={FLAP_PATH}
        topColor={mixColors(palette.flap, '#FFFFFF', 0.14)}
        bottomColor={palette.flap}
      />
      <Path d={FLAP_EDGE_PATH} fill="none" stroke="#FFFFFF" strokeOpacity={0.35} />
    </>
  );
}

/** The closed envelope in four flat paths, for list rows. */
export function ThumbnailShape({ palette }: ShapeProps): ReactElement {
  return (
    <>
      <Path d={BODY_PATH} fill={palette.body} />
      <Path d={BOTTOM_FOLD_PATH} fill={palette.flap} fillOpacity={0.45} />
      <Path d={THUMBNAIL_FLAP_SHADOW_PATH} fill={SHADOW_COLOR} fillOpacity={0.13} />
      <Path d={FLAP_PATH} fill={palette.flap} />
    </>
  );
}
