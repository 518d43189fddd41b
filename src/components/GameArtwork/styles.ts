import { StyleSheet } from 'react-native';
import { ARTWORK_COLORS } from '../../styles/colors';
import { RADII } from '../../styles/measures';

export const styles = StyleSheet.create({
  initials: { color: ARTWORK_COLORS.white },
  tile: {
    borderRadius: RADII.artwork,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
