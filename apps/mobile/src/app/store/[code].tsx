export { StoreDetailScreen as default } from '../../features/stores/StoreDetailScreen';
