import { colors } from '../../theme/tokens';
import Icon from './Icon';
import ListRow from './ListRow';

/** One option in a `<ListCard role="radiogroup">`. */
export default function RadioRow({ isSelected, ...rowProps }) {
  const iconName = isSelected ? 'radio-button-on' : 'radio-button-off';
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      left={<Icon name={iconName} size={24} color={colors.primary} />}
      {...rowProps}
    />
  );
}
