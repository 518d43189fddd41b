import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { IconButton } from '../../components/IconButton/IconButton';
import { Row } from '../../components/Layout/Layout';
import type { Option } from '../../components/SegmentedControl/SegmentedControl';
import { Select } from '../../components/Select/Select';
import type { GameOrder } from '../../domain/dashboard';
import { useColors } from '../../styles/theme';
import { MAX_FONT_SCALE } from '../../styles/typography';
import { useStyles } from './styles';

const ORDER_OPTIONS: Option<GameOrder>[] = [
  { value: 'custom', label: 'Your order' },
  { value: 'netSales', label: 'Net sales' },
  { value: 'wishlistAdds', label: 'Wishlist adds' },
  { value: 'trend', label: 'Weekly trend' },
];

interface GameFilterProps {
  query: string;
  order: GameOrder;
  onQueryChange(query: string): void;
  onOrderChange(order: GameOrder): void;
}

export function GameFilter({
  query,
  order,
  onQueryChange,
  onOrderChange,
}: GameFilterProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row wrap>
      <Row style={styles.searchField}>
        <Icon name="magnifying-glass" size={13} color="textSecondary" />
        <TextInput
          aria-label="Filter by name"
          placeholder="Filter by name"
          placeholderTextColor={colors.textSecondary}
          value={query}
          onChangeText={onQueryChange}
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.searchInput}
        />
        {query !== '' && (
          <IconButton
            icon="circle-xmark"
            label="Clear filter"
            onPress={() => onQueryChange('')}
          />
        )}
      </Row>
      <Select
        variant="pill"
        label="Sort by"
        options={ORDER_OPTIONS}
        value={order}
        onChange={onOrderChange}
      />
    </Row>
  );
}
