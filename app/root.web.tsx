export { Preview as Root } from './preview/preview';
