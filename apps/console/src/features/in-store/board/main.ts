import { mountDevice } from '../mount-device.tsx';
import { Board } from './Board.tsx';
import './board.css';

mountDevice('board', Board);
