export { PlaceInLineScreen as default } from '../features/queue/PlaceInLineScreen';
