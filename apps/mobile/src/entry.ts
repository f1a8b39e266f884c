import './device/lazy-styles';
import 'expo-router/entry';
