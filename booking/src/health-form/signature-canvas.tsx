import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SignaturePad, { type PointGroup } from 'signature_pad';

import type { SignatureStroke } from '@/api/generated/schema';

// A constant line width, so that stored strokes, which have no timing, redraw as they were drawn.
const penOptions = {
  penColor: 'black',
  dotSize: 1.2,
  minWidth: 1.2,
  maxWidth: 1.2,
  velocityFilterWeight: 0.7,
  compositeOperation: 'source-over',
} as const;

interface SignatureCanvasProps {
  strokes?: SignatureStroke[];
  onChange: (strokes: SignatureStroke[]) => void;
}

export function SignatureCanvas({ strokes, onChange }: SignatureCanvasProps): ReactElement {
  const { t } = useTranslation();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportStrokes = useEffectEvent(onChange);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const pad = new SignaturePad(canvas, { ...penOptions, minDistance: 2 });
    pad.addEventListener('endStroke', () => reportStrokes(pad.toData().map(toStroke)));

    // Also runs once on observe. Setting the size clears the canvas.
    const observer = new ResizeObserver(() => {
      canvas.width = canvas.clientWidth * devicePixelRatio;
      canvas.height = canvas.clientHeight * devicePixelRatio;
      canvas.getContext('2d')?.scale(devicePixelRatio, devicePixelRatio);
      pad.redraw();
    });
    pad.fromData(strokes?.map(toPointGroup) ?? []);
    observer.observe(canvas);
    return () => {
      observer.disconnect();
      pad.off();
    };
  }, [strokes]);

  return <canvas ref={canvasRef} role="img" aria-label={t('form.signatureArea')} />;
}

function toStroke({ points }: PointGroup): SignatureStroke {
  return points.map(({ x, y }) => ({ x: Number(x.toFixed(1)), y: Number(y.toFixed(1)) }));
}

function toPointGroup(stroke: SignatureStroke): PointGroup {
  const points = stroke.map((point, index) => ({ ...point, pressure: 0, time: index + 1 }));
  return { ...penOptions, points };
}
