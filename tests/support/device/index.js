export { bridge } from './bridge';
export { calendarApp, IS_IOS, USER } from './calendar-app';
export { newPhone } from './install';
export { notificationCenter } from './native-notifications';
export { appStore } from './native-store';
export { settings } from './settings';
export { disk } from './sqlite';
