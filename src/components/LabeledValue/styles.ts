import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  row: { rowGap: 2 },
  // With flexShrink too, Yoga would ignore the flexBasis that makes the value wrap.
  label: { flexGrow: 1 },
});
