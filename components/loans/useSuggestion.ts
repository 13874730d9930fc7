import { useField } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Keeps a field at a suggestion that follows other fields, until the user enters something else. */
export function useSuggestion(name: string, suggested: string | null) {
  const [{ value }, , { setValue }] = useField<string>(name);
  const last = useRef(suggested);
  const follow = useEffectEvent((next: string) => {
    if (value !== next && (value === '' || value === last.current)) void setValue(next);
    last.current = next;
  });
  useEffect(() => {
    if (suggested !== null) follow(suggested);
  }, [suggested]);
}
