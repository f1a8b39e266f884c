import 'expo-router/entry';
import './device/load-screens';
