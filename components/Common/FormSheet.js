import { createContext, useContext, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import DiscardChangesSheet from './DiscardChangesSheet';
import Sheet from './Sheet';

const UnsavedTextContext = createContext(null);

/** Tells the enclosing FormSheet whether closing it would lose text. */
export const useUnsavedText = (hasUnsavedText) => {
  const setHasUnsavedText = useContext(UnsavedTextContext);

  useEffect(() => setHasUnsavedText(hasUnsavedText), [hasUnsavedText, setHasUnsavedText]);
};

const OpenFormSheet = ({ footer, onClose, children, ...sheetProps }) => {
  const [hasUnsavedText, setHasUnsavedText] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Sheet
        {...sheetProps}
        isVisible
        footer={
          footer && <UnsavedTextContext value={setHasUnsavedText}>{footer}</UnsavedTextContext>
        }
        onScrimPress={() => Keyboard.dismiss()}
        onClose={hasUnsavedText ? () => setIsConfirming(true) : onClose}
      >
        <UnsavedTextContext value={setHasUnsavedText}>{children}</UnsavedTextContext>
      </Sheet>
      <DiscardChangesSheet
        isVisible={isConfirming}
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

/** A Sheet that ignores a stray tap on its scrim, and asks before it closes with unsaved text. */
const FormSheet = ({ isVisible, ...sheetProps }) =>
  isVisible ? <OpenFormSheet {...sheetProps} /> : null;

export default FormSheet;
