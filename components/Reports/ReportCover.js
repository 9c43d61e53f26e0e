import { StyleSheet, View } from 'react-native';

import { lightTheme } from '../../constants/theme';
import { getCapture } from '../../tools/database/captures';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import AppText from '../Common/AppText';
import CaptureImage from '../Grid/CaptureImage';

export const PAPER_ASPECT_RATIO = 8.5 / 11;
const TEXT_LINE_WIDTHS = ['100%', '100%', '60%'];
// A narrower page draws its title as a bar, because the text would be too small to read.
const MIN_TITLED_WIDTH = 168;

/** A drawing of a first page with the report's first photo. Paper is white in both themes. */
const ReportCover = ({ report, width, variant }) => {
  const { data: capture } = useDatabaseQuery(getCapture, { captureId: report.captureIds[0] });
  const titleSize = { fontSize: width / 14, lineHeight: width / 12 };

  return (
    <View aria-hidden style={[styles.paper, { width, padding: width / 11 }]}>
      {width >= MIN_TITLED_WIDTH ? (
        <AppText
          variant="heading"
          numberOfLines={2}
          allowFontScaling={false}
          style={[styles.title, titleSize]}
        >
          {report.title}
        </AppText>
      ) : (
        <View style={styles.titleBar} />
      )}
      <View style={[styles.textLine, styles.subtitle]} />
      <CaptureImage capture={capture} variant={variant} style={styles.photo} />
      {TEXT_LINE_WIDTHS.map((lineWidth, index) => (
        <View key={index} style={[styles.textLine, { width: lineWidth }]} />
      ))}
    </View>
  );
};

const { colors } = lightTheme;

const styles = StyleSheet.create({
  paper: {
    aspectRatio: PAPER_ASPECT_RATIO,
    justifyContent: 'space-between',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: 5,
    borderWidth: 1,
  },
  title: { color: colors.text },
  titleBar: { width: '72%', height: '5%', backgroundColor: colors.muted, borderRadius: 2 },
  subtitle: { width: '44%' },
  textLine: { height: '2%', backgroundColor: colors.border, borderRadius: 2 },
  photo: { height: '55%', backgroundColor: colors.input },
});

export default ReportCover;
