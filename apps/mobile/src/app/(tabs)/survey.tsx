export { SurveyHomeScreen as default } from '../../features/tickets/SurveyHomeScreen';
