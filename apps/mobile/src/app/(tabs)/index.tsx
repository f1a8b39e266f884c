export { ChartListScreen as default } from '../../features/charts/list/ChartListScreen';
