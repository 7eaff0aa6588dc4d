export { BagScreen } from './BagScreen';
