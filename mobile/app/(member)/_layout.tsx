export { MemberLayout as default } from '../../features/shell/MemberLayout';

// A deep link opens its screen above the tabs.
export const unstable_settings = { anchor: '(tabs)' };
