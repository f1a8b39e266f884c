export { ChartScreen as default } from '../../features/charts/ChartScreen';
