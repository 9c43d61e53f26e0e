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
        onBackPress={hasUnsavedText ? () => setIsConfirming(true) : undefined}
        onScrimPress={() => Keyboard.dismiss()}
        onClose={onClose}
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

/** A Sheet whose text survives a stray tap on the scrim and Android's back button. */
const FormSheet = ({ isVisible, ...sheetProps }) =>
  isVisible ? <OpenFormSheet {...sheetProps} /> : null;

export default FormSheet;
