import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  row: { rowGap: 2 },
  label: { flexGrow: 1, flexShrink: 1 },
});
