import { useEffect, useEffectEvent, useRef } from 'react';
import type { CameraProps } from '@/types/device/display';
import type { Script } from '../../standIns/script';
import { pictureFrom } from '../pictures';
import { drawReceipt } from './receipt';

/** A camera that always points at the same receipt. */
export const createCamera = (script: Script) =>
  function Camera({ onReady, onDenied }: CameraProps) {
    const view = useRef<HTMLCanvasElement>(null);
    const start = useEffectEvent((canvas: HTMLCanvasElement) => {
      if (script.get().camera !== 'granted') return onDenied();
      drawReceipt(canvas);
      onReady({ take: () => pictureFrom(canvas) });
    });
    useEffect(() => void start(view.current!), []);
    return <canvas ref={view} className="camera" />;
  };
