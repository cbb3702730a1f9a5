/** The phone entry. The system also runs it with no screen, for the background task and widgets. */
import { lazy } from 'react';
import { defineRefillTask } from './platform/backgroundTask';
import { phoneServices } from './platform/services';
import { start } from './start';
import { loadWidgetSurface } from './targets';
import { registerAndroidWidgets } from './targets/android/register';

const services = phoneServices(loadWidgetSurface);
const WidgetSetup = lazy(() => import('./ui/widgets/WidgetSetup'));

defineRefillTask(services);
registerAndroidWidgets(services, WidgetSetup);
start(services);
