// A phone's StyleSheet.create does no work.
export {};
