import { mountDevice } from '../mount-device.tsx';
import { Kiosk } from './Kiosk.tsx';
import './kiosk.css';

mountDevice('kiosk', Kiosk);
