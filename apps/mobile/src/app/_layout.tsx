export { CrashScreen as ErrorBoundary } from '../features/shell/CrashScreen';
export { RootNavigator as default } from '../features/shell/RootNavigator';
