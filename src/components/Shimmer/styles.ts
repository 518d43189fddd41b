import { StyleSheet } from 'react-native';
import { RADII } from '../../styles/measures';

export const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
  translucent: { opacity: 0.7 },
  bar: { borderRadius: RADII.artwork },
});
