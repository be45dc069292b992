import './global.css';

import { createDeviceServices } from '@/deviceServices';
import { readAppConfig } from '@/services/appConfig';
import { startApp } from '@/startApp';
import { registerBackgroundRefresh } from '@/tasks/backgroundRefresh';

const services = createDeviceServices(readAppConfig());
registerBackgroundRefresh(services);
startApp(services);
