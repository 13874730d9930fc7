import type { ComponentType } from 'react';

import type { Picture } from './pictures';

/** A dialog, open for as long as it is mounted. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  /** `yyyy-mm-dd` for a date, `HH:mm` for a time. */
  value: string;
  words: { title: string; ok: string; cancel: string };
  onPick(value: string): void;
  onCancel(): void;
}

/** A camera view that fills its parent and asks for permission when mounted. */
export interface ScannerProps {
  /** Called once, with the text of the first QR code seen. */
  onScan(text: string): void;
  onDenied(): void;
}

export interface Shutter {
  /** Leaves no file. */
  take(): Promise<Picture>;
}

/** The same, for taking photos. */
export interface CameraProps {
  onReady(shutter: Shutter): void;
  onDenied(): void;
  /** The camera would not start. */
  onFailed(): void;
}

export interface Display {
  DatePicker: ComponentType<DatePickerProps>;
  Scanner: ComponentType<ScannerProps>;
  Camera: ComponentType<CameraProps>;
  /** The phone's text size, 1 being normal. The phone scales text itself; layouts read this to stack their rows. */
  useFontScale(): number;
}
