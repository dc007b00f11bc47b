export { SignedInNavigator as default } from '../../features/shell/SignedInNavigator';

/** Keeps the tabs under a screen opened by a link, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };
