import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export type TouchableProps = PressableProps;

/** The base of every control: a button role, pressed feedback and the disabled look. */
export function Touchable({ className = '', disabled, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      // The system's touch sound would be heard as an extra click.
      android_disableSound
      className={`select-none active:opacity-60 ${disabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    />
  );
}
