export { IssuedTicketScreen as default } from '../../features/queue/IssuedTicketScreen';
