export { PlaceInLineScreen as default } from '../features/line/PlaceInLineScreen';
