export { ChartEditorScreen as default } from '../../features/charts/editor/ChartEditorScreen';
