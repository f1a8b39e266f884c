export { CheckInScreen as default } from '../../features/line/CheckInScreen';
