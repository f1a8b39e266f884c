export { LinkedCardScreen as default } from '../features/charts/card/LinkedCardScreen';
