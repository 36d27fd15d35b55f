import type { NumericRange } from '@steady-set/core/clamp';
import { parseIntegerText } from '@steady-set/core/setlist/formSchemas';
import { useState } from 'react';
import type { TextInputProps } from 'react-native';

interface IntegerInputOptions {
  value: number;
  range: NumericRange;
  onChange: (value: number) => void;
  /**
   * `blur` suits a value that is audible while typing. `change` suits forms: on a phone, a tap
   * on Save does not blur the field.
   */
  commitOn: 'blur' | 'change';
}

interface Draft {
  text: string;
  /** Restored when `text` is empty or not a number. */
  initialValue: number;
  /** The `value` that the draft belongs to. Another control changing `value` ends the draft. */
  expectedValue: number;
}

/** Returns TextInput props for an integer. The text is clamped on blur, never while typing. */
export function useIntegerInput({
  value,
  range,
  onChange,
  commitOn,
}: IntegerInputOptions): TextInputProps {
  const [draft, setDraft] = useState<Draft | null>(null);
  const activeDraft = draft?.expectedValue === value ? draft : null;
  const initialValue = activeDraft?.initialValue ?? value;

  function handleChangeText(text: string): void {
    const expectedValue =
      commitOn === 'change' ? (parseIntegerText(text, range) ?? initialValue) : value;
    setDraft({ text, initialValue, expectedValue });
    if (commitOn === 'change') onChange(expectedValue);
  }

  function handleBlur(): void {
    const typedValue = activeDraft && parseIntegerText(activeDraft.text, range);
    if (commitOn === 'blur' && typedValue !== null) onChange(typedValue);
    setDraft(null);
  }

  return {
    value: activeDraft?.text ?? String(value),
    onChangeText: handleChangeText,
    onBlur: handleBlur,
    inputMode: 'numeric',
    returnKeyType: 'done',
    selectTextOnFocus: true,
    maxLength: 6,
  };
}
