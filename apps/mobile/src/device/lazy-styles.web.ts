import { StyleSheet } from 'react-native';

// react-native-web turns every style into CSS as its module loads, and the first screen uses under half of them.
const createNow = StyleSheet.create;

StyleSheet.create = (styles) => {
  for (const [name, style] of Object.entries(styles)) {
    Object.defineProperty(styles, name, {
      get(): unknown {
        createNow({ [name]: style });
        Object.defineProperty(styles, name, { value: style, writable: true });
        return style;
      },
    });
  }
  return styles;
};
