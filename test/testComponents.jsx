import { useState } from 'react';
import { Button, TextInput, View } from 'react-native';

import { FakeProviderButton } from '~/dev/FakeProviderButton';

function DateTimePicker({ value, onConfirm, onCancel }) {
  const [text, setText] = useState(value);
  return (
    <View>
      <TextInput testID="picker-value" value={text} onChangeText={setText} />
      <Button testID="picker-confirm" title="Confirm picker" onPress={() => onConfirm(text)} />
      <Button testID="picker-cancel" title="Cancel picker" onPress={onCancel} />
    </View>
  );
}

/** `PlatformComponents` that expose their props to queries and events. */
export const testComponents = {
  DateTimePicker,
  DocumentPreview: (props) => <View testID="document-preview" {...props} />,
  MapPicker: (props) => <View testID="map-picker" {...props} />,
  ProviderButton: FakeProviderButton,
};
