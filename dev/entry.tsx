/** The browser preview: the app on stand-in services, with the dev panel beside it. */
import '@expo/metro-runtime';
import { start } from '../start';
import { mountPanel } from './panel/DevPanel';
import { previewServices } from './services';

start(previewServices());
mountPanel();
