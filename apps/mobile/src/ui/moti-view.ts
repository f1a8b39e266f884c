export { MotiView as default } from 'moti';
