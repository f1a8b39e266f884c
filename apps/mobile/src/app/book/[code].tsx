export { BookScreen as default } from '../../features/line/BookScreen';
