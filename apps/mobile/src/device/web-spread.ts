// Takes the place of Babel's helper for `{ ...a, b }` in the web build (metro.config.js). react-native-web comes
// compiled with it and calls it for every view, and it defines each property in turn.
export default Object.assign;
