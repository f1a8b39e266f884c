import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scissors from 'lucide-react-native/icons/scissors';
import Stamp from 'lucide-react-native/icons/stamp';
import UserRound from 'lucide-react-native/icons/user-round';

export const TABS = [
  { route: 'index', label: 'tabChart', icon: Scissors },
  { route: 'forecast', label: 'tabForecast', icon: ChartColumn },
  { route: 'survey', label: 'tabSurvey', icon: Stamp },
  { route: 'map', label: 'tabMap', icon: MapPin },
  { route: 'me', label: 'tabMe', icon: UserRound },
] as const;

export function isTabPath(path: string): boolean {
  const name = path.slice(1).replace(/\?.*/, '') || 'index';
  return TABS.some(({ route }) => route === name);
}
