export { StoreDetailScreen as default } from '../../features/store-page/StoreDetailScreen';
