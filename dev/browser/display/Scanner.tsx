import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ScannerProps } from '@/types/device/display';
import type { Script } from '../../standIns/script';
import { decodePicture } from './decodePicture';
import { watchOtherTabs } from './qrCodes';

/** Reads the code that another tab shows, or one from a picture, or takes a code's text as pasted. */
export const createScanner = (script: Script) =>
  function Scanner({ onScan, onDenied }: ScannerProps) {
    const [pasted, setPasted] = useState('');
    const [unreadable, setUnreadable] = useState(false);
    const scanned = useRef(false);

    function scan(text: string) {
      if (scanned.current) return;
      scanned.current = true;
      onScan(text);
    }

    async function scanPicture(picture: File | undefined) {
      const text = picture && (await decodePicture(picture).catch(() => undefined));
      setUnreadable(!text);
      if (text) scan(text);
    }

    const seen = useEffectEvent(scan);
    const denied = useEffectEvent(onDenied);
    useEffect(() => {
      if (script.get().camera === 'granted') return watchOtherTabs((text) => seen(text));
      denied();
    }, []);

    return (
      <div className="scanner" lang="en">
        <p>{unreadable ? 'That picture has no QR code.' : 'Looking for a code in your other tabs…'}</p>
        <input
          type="file"
          accept="image/*"
          aria-label="Picture of a code"
          onChange={(event) => scanPicture(event.target.files?.[0])}
        />
        <div>
          <input
            aria-label="Text of a code"
            placeholder="Text of a code"
            value={pasted}
            onChange={(event) => setPasted(event.target.value)}
          />
          <button type="button" onClick={() => scan(pasted)}>
            Use
          </button>
        </div>
      </div>
    );
  };
