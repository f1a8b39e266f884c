export { TransferScreen as default } from '../features/charts/transfer/TransferScreen';
