import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SHADOW, SPACE } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';

import { Divider } from './Layout';
import { Tap } from './Tap';

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'aria-label' | 'testID'> {
  /** The children are rows that bring their own padding; lines are drawn between them. */
  rows?: boolean;
  /** The first card of Home or Farm. */
  lead?: boolean;
  onPress?(): void;
}

export function Card({ rows, lead, onPress, style, children, ...view }: CardProps) {
  const styles = useStyles();
  const look = [styles.card, !rows && styles.padded, lead && styles.lead, style];
  const content = rows
    ? Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))
    : children;
  return onPress ? (
    <Tap style={look} onPress={onPress} {...view}>
      {content}
    </Tap>
  ) : (
    <View style={look} {...view}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    justifyContent: 'flex-start',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
  padded: { padding: SPACE.md, gap: SPACE.sm },
  lead: { borderRadius: RADIUS.lead },
}));
