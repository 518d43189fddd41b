import { StyleSheet } from 'react-native';
import { RADII } from '../../styles/measures';

export const styles = StyleSheet.create({
  tile: {
    borderRadius: RADII.artwork,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
