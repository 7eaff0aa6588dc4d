import type { NotificationPresenter } from '../pushGateway';

const BANNER_ID = 'push-notification';
const VISIBLE_MS = 8000;
const BANNER_STYLE = `position: fixed; z-index: 10000; top: 8px; left: 8px; width: calc(100% - 16px);
  display: grid; gap: 2px; padding: 12px 16px; border: 0; border-radius: 20px; cursor: pointer;
  background: #f2f2f4; color: #111; box-shadow: 0 8px 30px #000a; text-align: left;
  font: 15px system-ui, sans-serif; overflow-wrap: anywhere`;

/** A banner over the page, as a phone's system shows for a push. A new one replaces the last. */
export const presentBanner: NotificationPresenter = ({ title, body = '' }, onTap) => {
  const banner = Object.assign(document.createElement('button'), { id: BANNER_ID });
  banner.style.cssText = BANNER_STYLE;
  banner.append(
    Object.assign(document.createElement('small'), { textContent: 'Marram · now' }),
    Object.assign(document.createElement('strong'), { textContent: title }),
    body,
  );
  banner.onclick = () => {
    banner.remove();
    onTap();
  };
  document.getElementById(BANNER_ID)?.remove();
  document.body.append(banner);
  setTimeout(() => banner.remove(), VISIBLE_MS);
};
