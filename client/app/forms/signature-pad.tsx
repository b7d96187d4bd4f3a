import { useMemo, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import type { SignaturePoint, SignatureStroke } from '@/services/api/generated/api';
import { createStyles, radii, useTheme } from '@/theme';

interface SignaturePadProps {
  strokes: SignatureStroke[];
  onChange: Dispatch<SetStateAction<SignatureStroke[]>>;
}

function roundPoint({ x, y }: SignaturePoint): SignaturePoint {
  return { x: Math.round(x * 10) / 10, y: Math.round(y * 10) / 10 };
}

/** The first point repeats, so that a stroke of one point draws a dot. */
function toPathData(stroke: SignatureStroke): string {
  return `M${[stroke[0], ...stroke].map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

export function SignaturePad({ strokes, onChange }: SignaturePadProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  // With no minimum distance, the gesture starts before the enclosing scroll view can take the touch.
  const drawGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('signature')
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .onBegin((event) => onChange((previous) => [...previous, [roundPoint(event)]]))
        .onUpdate((event) =>
          onChange((previous) => [
            ...previous.slice(0, -1),
            [...(previous.at(-1) ?? []), roundPoint(event)],
          ]),
        ),
    [onChange],
  );

  return (
    <GestureDetector gesture={drawGesture}>
      <View accessible role="img" aria-label={t('forms.sign.pad')} style={styles.pad}>
        <Svg width="100%" height="100%">
          <Path
            d={strokes.map(toPathData).join('')}
            fill="none"
            stroke={colors.text}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ getTone }) => ({
  pad: {
    height: 150,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: getTone('neutral').accent,
    borderRadius: radii.chip,
  },
}));
