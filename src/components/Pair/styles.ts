import { StyleSheet } from 'react-native';
import { CARD_GAP } from '../../styles/measures';

export const styles = StyleSheet.create({
  pair: { gap: CARD_GAP },
  sideBySide: { flexDirection: 'row' },
});
