import { createContext, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import SheetTransition from './SheetTransition';

export const SheetContext = createContext(null);

/**
 * Draws every open Sheet above its children. Sheets are not native modals because iOS drops a
 * modal, share sheet or picker that is presented while another modal is being dismissed.
 */
const SheetProvider = ({ children }) => {
  const [sheetsById, setSheetsById] = useState({});

  const controller = useMemo(
    () => ({
      showSheet: (id, sheet) =>
        setSheetsById((sheets) => ({ ...sheets, [id]: { ...sheet, isOpen: true } })),
      hideSheet: (id) =>
        setSheetsById((sheets) => ({ ...sheets, [id]: { ...sheets[id], isOpen: false } })),
      removeSheet: (id) =>
        setSheetsById((sheets) => {
          const { [id]: sheet, ...otherSheets } = sheets;
          return sheet?.isOpen ? sheets : otherSheets;
        }),
    }),
    [],
  );

  const sheetEntries = Object.entries(sheetsById);
  const topSheetId = sheetEntries.findLast(([, sheet]) => sheet.isOpen)?.[0];

  return (
    <SheetContext value={controller}>
      <View style={styles.container}>
        <View aria-hidden={topSheetId !== undefined} collapsable={false} style={styles.container}>
          {children}
        </View>
        {sheetEntries.map(([id, { panel, ...transitionProps }]) => (
          <SheetTransition
            key={id}
            id={id}
            isTop={id === topSheetId}
            onExited={controller.removeSheet}
            {...transitionProps}
          >
            {panel}
          </SheetTransition>
        ))}
      </View>
    </SheetContext>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
});

export default SheetProvider;
