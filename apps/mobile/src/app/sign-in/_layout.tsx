export { SignedOutNavigator as default } from '../../features/shell/SignedOutNavigator';

export const unstable_settings = { anchor: 'index' };
