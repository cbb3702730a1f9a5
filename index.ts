import { phoneServices } from './platform/services';
import { start } from './start';

start(phoneServices());
