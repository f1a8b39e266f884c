import { mountDevice } from '../mount-device.tsx';
import { Counter } from './Counter.tsx';
import './counter.css';

mountDevice('counter', Counter);
