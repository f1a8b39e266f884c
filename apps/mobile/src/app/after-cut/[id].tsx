export { AfterCutScreen as default } from '../../features/charts/AfterCutScreen';
