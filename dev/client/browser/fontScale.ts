import { Dimensions } from 'react-native';

// Mirrors the maxFontSizeMultiplier that the kit's Text gives to titles.
const MAX_TITLE_SCALE = 1.3;
const TITLE_MIN_SIZES = { 'font-size': 26, 'line-height': 32 };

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
      for (const [property, titleMinSize] of Object.entries(TITLE_MIN_SIZES)) {
        const size = parseFloat(rule.style.getPropertyValue(property));
        const scale = size >= titleMinSize ? Math.min(fontScale, MAX_TITLE_SCALE) : fontScale;
        if (size > 0) rule.style.setProperty(property, `${size * scale}px`);
      }
    }
  }

  scaleNewRules();
  new MutationObserver(scaleNewRules).observe(document.body, { childList: true, subtree: true });
}
