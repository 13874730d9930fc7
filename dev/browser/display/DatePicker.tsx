import { useState, type SyntheticEvent } from 'react';
import type { DatePickerProps } from '@/types/device/display';

const open = (dialog: HTMLDialogElement | null) => dialog?.showModal();
// A phone's picker is a window of its own, so the views around this one must not see its events.
const keepInside = (event: SyntheticEvent) => event.stopPropagation();

export function DatePicker({ mode, value, words, onPick, onCancel }: DatePickerProps) {
  const [chosen, setChosen] = useState(value);
  return (
    <dialog
      ref={open}
      className="date-picker"
      aria-label={words.title}
      onCancel={() => onCancel()}
      onClick={keepInside}
      onKeyDown={keepInside}
    >
      <form
        onSubmit={(event) => {
          event.preventDefault();
          onPick(chosen);
        }}
      >
        <label>
          {words.title}
          <input
            type={mode}
            required
            max={mode === 'date' ? '9999-12-31' : undefined}
            value={chosen}
            onChange={(event) => setChosen(event.target.value)}
          />
        </label>
        <footer>
          <button type="button" onClick={() => onCancel()}>
            {words.cancel}
          </button>
          <button type="submit">{words.ok}</button>
        </footer>
      </form>
    </dialog>
  );
}
