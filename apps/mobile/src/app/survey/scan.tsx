export { ScanScreen as default } from '../../features/tickets/ScanScreen';
