export { IssuedTicketScreen as default } from '../../features/line/IssuedTicketScreen';
