export { StampSheetScreen as default } from '../features/stamps/StampSheetScreen';
