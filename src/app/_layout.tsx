export { RootLayout as default, ROOT_LAYOUT_SETTINGS as unstable_settings } from '../features/shell/RootLayout';
