import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/measures';

export const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm },
  // A title on two lines takes no more height than the icon.
  title: { lineHeight: 16, marginVertical: -2 },
  figures: { gap: 2 },
});
