import { StyleSheet } from 'react-native';
import { CARD_PADDING } from '../../styles/measures';

export const styles = StyleSheet.create({
  row: { paddingVertical: CARD_PADDING },
});
