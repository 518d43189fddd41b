import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  row: { paddingVertical: 13 },
  labels: { rowGap: 0, columnGap: 6 },
});
