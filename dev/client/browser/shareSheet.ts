import type { ShareSheet } from '@marram/mobile/lib/services';
import { colors, fonts } from '@marram/mobile/lib/theme';

const DIALOG_STYLE = `margin: auto 0 0; width: 100%; max-width: none; box-sizing: border-box;
  padding: 20px; border: 0; border-radius: 18px 18px 0 0; box-shadow: 0 0 0 100vmax ${colors.scrim};
  background: ${colors.raised}; color: ${colors.text}; font: 15px/21px ${fonts.regular};
  overflow-wrap: anywhere; white-space: pre-line`;
const BUTTON_STYLE = `display: block; width: 100%; min-height: 46px; margin-top: 20px;
  border: 1px solid ${colors.control}; border-radius: 8px; background: none; color: inherit;
  font: 14px ${fonts.semibold}; cursor: pointer`;

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  style: string,
  text = '',
) {
  const element = document.createElement(tag);
  element.style.cssText = style;
  element.textContent = text;
  return element;
}

/** Shows what a phone would hand to its share sheet. */
export const browserShareSheet: ShareSheet = {
  share: ({ title, message, url }) =>
    new Promise((resolve) => {
      const dialog = createElement('dialog', DIALOG_STYLE);
      dialog.ariaLabel = 'Share sheet';
      dialog.append(
        createElement('h2', `margin: 0; font: 19px ${fonts.serif}`, title),
        createElement('p', `color: ${colors.secondary}`, message),
      );
      if (url !== undefined) {
        const link = createElement('a', `color: ${colors.accent}`, url);
        dialog.append(Object.assign(link, { href: url, target: '_blank' }));
      }
      const doneButton = createElement('button', BUTTON_STYLE, 'Done');
      doneButton.onclick = () => dialog.close();
      dialog.append(doneButton);
      dialog.onclose = () => resolve(dialog.remove());
      document.body.append(dialog);
      dialog.showModal();
    }),
};
