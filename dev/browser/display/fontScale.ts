import { useSyncExternalStore } from 'react';
import type { Script } from '../../standIns/script';

/** The sizes of `micro` text, which alone ignores the phone's text size. */
const UNSCALED = { 'font-size': '12px', 'line-height': '18px' };

function scaleRule({ style }: CSSStyleRule) {
  for (const [property, unscaled] of Object.entries(UNSCALED)) {
    const size = style.getPropertyValue(property);
    if (size.endsWith('px') && size !== unscaled) style.setProperty(property, `calc(${size} * var(--font-scale))`);
  }
}

/** Scales the app's text as a phone does, through the rules that `StyleSheet.create` writes. Returns `useFontScale`. */
export function followFontScale(script: Script): () => number {
  const fontScale = () => script.get().fontScale;
  let scaledRules = 0;

  function apply() {
    document.documentElement.style.setProperty('--font-scale', String(fontScale()));
    if (fontScale() === 1) return observer.disconnect();
    // Styles may be made at any render, and nothing announces a new rule.
    observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
    scaleNewRules();
  }

  function scaleNewRules() {
    const rules = document.querySelector<HTMLStyleElement>('#react-native-stylesheet')?.sheet?.cssRules;
    if (!rules || rules.length === scaledRules) return;
    scaledRules = rules.length;
    for (const rule of Array.from(rules)) if (rule instanceof CSSStyleRule) scaleRule(rule);
  }

  const observer = new MutationObserver(scaleNewRules);
  script.subscribe(apply);
  apply();
  return function useFontScale() {
    return useSyncExternalStore(script.subscribe, fontScale);
  };
}
