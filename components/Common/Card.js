import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import Divider from './Divider';
import Touchable from './Touchable';

const insertDividers = (children) =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));

const Card = ({ isPadded = false, hasDividers = false, style, children, ...containerProps }) => {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container style={[styles.card, isPadded && styles.padded, style]} {...containerProps}>
      {hasDividers ? insertDividers(children) : children}
    </Container>
  );
};

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  padded: { padding: spacing.lg },
}));

export default Card;
