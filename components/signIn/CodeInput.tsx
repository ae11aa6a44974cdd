import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { Text } from '~/components/ui';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '~/domain/account/codes';

interface CodeInputProps {
  label: string;
  code: string;
  hasError: boolean;
  onChange(code: string): void;
}

/** One box per digit, under a single transparent input, so that paste and autofill work. */
export function CodeInput({ label, code, hasError, onChange }: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = Math.min(code.length, SIGN_IN_CODE_LENGTH - 1);

  function getBorderClass(index: number) {
    if (isFocused && index === cursorIndex) return 'border-primary';
    return hasError ? 'border-danger' : 'border-border';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`min-h-[58px] flex-1 items-center justify-center rounded-control border-2 bg-surface ${getBorderClass(index)}`}>
            <Text variant="title">{code.charAt(index)}</Text>
          </View>
        ))}
      </View>
      {/* It has no maxLength, which would cut a pasted sentence before its code. */}
      <TextInput
        aria-label={label}
        value={code}
        onChangeText={(text) => onChange(extractSignInCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        // iOS sends no touch to a view whose opacity is under 0.01.
        style={{ color: 'transparent', opacity: 0.02 }}
        className="absolute inset-0 outline-none"
      />
    </View>
  );
}
