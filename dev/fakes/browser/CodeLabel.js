import { useEffect, useState } from 'react';

import { createCodeImage, decodeCodeImage } from './barcodes';

const SCAN_INTERVAL_MS = 400;

/** Shows a printed code in the viewfinder and, like a real scanner, reports it repeatedly. */
const CodeLabel = ({ codeToScan, barcodeTypes, onBarcodeScanned }) => {
  const [label, setLabel] = useState(null);

  useEffect(() => {
    createCodeImage(codeToScan).then(async (image) =>
      setLabel({ uri: URL.createObjectURL(image), barcodes: await decodeCodeImage(image) }),
    );
  }, [codeToScan]);

  useEffect(() => {
    const barcode = label?.barcodes.find(({ type }) => barcodeTypes.includes(type));
    if (!barcode || !onBarcodeScanned) return undefined;
    const timerId = setInterval(() => onBarcodeScanned(barcode), SCAN_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [label, barcodeTypes, onBarcodeScanned]);

  return label && <img src={label.uri} alt="" style={LABEL_STYLE} />;
};

const LABEL_STYLE = {
  position: 'absolute',
  top: '50%',
  left: '50%',
  width: 150,
  borderRadius: 6,
  transform: 'translate(-50%, -50%) rotate(-3deg)',
};

export default CodeLabel;
