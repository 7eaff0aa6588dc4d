import { getMaxFontScale, typography } from '@marram/mobile/lib/theme';
import { Dimensions } from 'react-native';

const STYLE_KEYS = { 'font-size': 'fontSize', 'line-height': 'lineHeight' } as const;
const TITLE_VARIANTS = ['title', 'heading'] as const;

/**
 * Browsers have no system text size, so this scales the text rules of StyleSheet.create. Inline
 * sizes stay as they are, which matches the text that sets allowFontScaling={false}.
 */
export function emulateFontScale(fontScale: number): void {
  const scaledRules = new WeakSet<CSSRule>();

  function scaleNewRules(): void {
    Dimensions.get('window').fontScale = fontScale;
    const sheet = document.querySelector<HTMLStyleElement>('#react-native-stylesheet')?.sheet;
    for (const rule of sheet?.cssRules ?? []) {
      if (!(rule instanceof CSSStyleRule) || scaledRules.has(rule)) continue;
      scaledRules.add(rule);
      for (const [property, styleKey] of Object.entries(STYLE_KEYS)) {
        const size = parseFloat(rule.style.getPropertyValue(property));
        const variant = TITLE_VARIANTS.find((name) => size >= typography[name][styleKey]);
        const scale = Math.min(fontScale, getMaxFontScale(variant ?? 'body'));
        if (size > 0) rule.style.setProperty(property, `${size * scale}px`);
      }
    }
  }

  scaleNewRules();
  new MutationObserver(scaleNewRules).observe(document.body, { childList: true, subtree: true });
}
