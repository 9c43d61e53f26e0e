import { Text } from 'react-native';

import { buildExcerpt, splitMatches } from '../../tools/domain/searchMatches';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import AppText from '../Common/AppText';

/** Shows the part of `text` that holds its first match, with each matching word marked. */
const HighlightedText = ({ text, terms, ...textProps }) => {
  const styles = useStyles();

  return (
    <AppText {...textProps}>
      {splitMatches(buildExcerpt(text, terms), terms).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
};

const useStyles = createThemedStyles((colors) => ({
  match: { color: colors.text, backgroundColor: colors.highlight, fontWeight: '700' },
}));

export default HighlightedText;
