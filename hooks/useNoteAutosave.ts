import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useDevice } from '@/context/DeviceContext';
import type { UndoToken } from '@/services/db/types';
import type { NoteEdits } from '@/services/planner/notes';
import { useSaveNoteMutation } from '@/store/planner';
import { faultOf, type Fault } from '@/utils/refusal';

/** The longest that a keystroke stays unsaved, even while the typing goes on. */
const SAVE_WITHIN_MS = 700;

interface Autosave {
  typed: NoteEdits | null;
  saved: NoteEdits | null;
  /** Reverses all that autosave has written. */
  undo?: UndoToken;
  timer?: ReturnType<typeof setTimeout>;
  saving: Promise<boolean>;
}

/** Saves a note as it is typed, and at once when the screen or the app is left. */
export function useNoteAutosave(id: string, isNew: boolean) {
  const navigation = useNavigation();
  const { lifecycle } = useDevice();
  const [saveNote] = useSaveNoteMutation();
  const autosave = useRef<Autosave>({ typed: null, saved: null, saving: Promise.resolve(true) });
  const [edits, setEdits] = useState<NoteEdits | null>(null);
  const [saved, setSaved] = useState<NoteEdits | null>(null);
  const [fault, setFault] = useState<Fault | null>(null);

  /** True once all that was typed is in the book. */
  const flush = useCallback(() => {
    const own = autosave.current;
    clearTimeout(own.timer);
    own.timer = undefined;
    own.saving = own.saving.then(async () => {
      const { typed } = own;
      if (typed === own.saved) return true;
      try {
        const { undo } = await saveNote({ ...typed, id, isNew, continues: own.undo?.upTo }).unwrap();
        if (undo.upTo > undo.after) own.undo = undo;
        setSaved((own.saved = typed));
        setFault(null);
        return true;
      } catch (error) {
        setFault(faultOf(error));
        return false;
      }
    });
    return own.saving;
  }, [id, isNew, saveNote]);

  /** Drops what the screen holds, so that it shows the stored note again. */
  const reset = useCallback(() => {
    Object.assign(autosave.current, { typed: null, saved: null, undo: undefined });
    setEdits(null);
    setSaved(null);
  }, []);

  useEffect(() => {
    const own = autosave.current;
    const subscriptions = [
      lifecycle.onChange(flush),
      navigation.addListener('blur', flush),
      // The same note may have been edited on a screen above this one.
      navigation.addListener('focus', () => own.typed === own.saved && reset()),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      void flush();
    };
  }, [lifecycle, navigation, flush, reset]);

  function edit(changes: NoteEdits) {
    const own = autosave.current;
    setEdits((own.typed = { ...own.typed, ...changes }));
    own.timer ??= setTimeout(flush, SAVE_WITHIN_MS);
  }

  return { edits, unsaved: edits !== saved, fault, edit, flush, reset, undoToken: () => autosave.current.undo };
}
