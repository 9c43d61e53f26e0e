import { View } from 'react-native';

import RadioRow from './RadioRow';
import Sheet from './Sheet';

const OptionSheet = ({ options, value, onChange, onClose, ...sheetProps }) => (
  <Sheet isPadded={false} onClose={onClose} {...sheetProps}>
    <View role="radiogroup">
      {options.map((option) => (
        <RadioRow
          key={option.value}
          title={option.label}
          subtitle={option.subtitle}
          icon={option.icon}
          leading={option.leading}
          hasMark={value !== undefined}
          isSelected={option.value === value}
          onPress={() => {
            onClose();
            onChange(option.value);
          }}
        />
      ))}
    </View>
  </Sheet>
);

export default OptionSheet;
