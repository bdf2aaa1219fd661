import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import Card from './Card';

/** A card without padding that draws a divider between its children. */
export default function ListCard({ children, style, ...cardProps }) {
  return (
    <Card style={[styles.card, style]} {...cardProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, padding: 0 } });
