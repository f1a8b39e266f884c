export { SurveyGameScreen as default } from '../../features/survey/SurveyGameScreen';
