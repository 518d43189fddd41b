import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../styles/measures';

export const styles = StyleSheet.create({
  touchArea: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
