declare module 'babel-plugin-react-native-web/src/moduleMap' {
  const parts: Record<string, true>;
  export = parts;
}
