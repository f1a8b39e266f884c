export { StationScreen as default } from '../features/stations/StationScreen';
