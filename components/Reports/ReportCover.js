import { StyleSheet, View } from 'react-native';

import { lightTheme } from '../../constants/theme';
import { getCapture } from '../../tools/database/captures';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import CaptureImage from '../Grid/CaptureImage';

const PAPER_ASPECT_RATIO = 8.5 / 11;
const TEXT_LINE_WIDTHS = ['100%', '100%', '60%'];

/** A drawing of a first page with the report's first photo. Paper is white in both themes. */
const ReportCover = ({ report, width, variant }) => {
  const { data: capture } = useDatabaseQuery(getCapture, { captureId: report.captureIds[0] });

  return (
    <View aria-hidden style={[styles.paper, { width, padding: width / 11 }]}>
      <View style={styles.title} />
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
  title: { width: '72%', height: '5%', backgroundColor: colors.text, borderRadius: 2 },
  subtitle: { width: '44%' },
  textLine: { height: '2.5%', backgroundColor: colors.border, borderRadius: 2 },
  photo: { height: '55%', backgroundColor: colors.input },
});

export default ReportCover;
