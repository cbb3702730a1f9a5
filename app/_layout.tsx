export { AppShell as default } from '../ui/shell/AppShell';
export { TroubleScreen as ErrorBoundary } from '../ui/shell/TroubleScreen';

/** A link straight to a pushed page still has the tabs to go back to. */
export const unstable_settings = { anchor: '(tabs)' };
