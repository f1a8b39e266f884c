export { CheckInScreen as default } from '../../features/queue/CheckInScreen';
