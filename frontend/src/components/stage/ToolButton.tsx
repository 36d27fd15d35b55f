import { memo, type ReactElement } from 'react';

import { Icon, type IconName } from '../ui/Icon';
import { InstantTouchable } from '../ui/InstantTouchable';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';

interface ToolButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconName;
  caption: string;
  isActive?: boolean;
  /** Set it for an action that is timed to the music. */
  activatesOnTouchDown?: boolean;
  onActivate: () => void;
}

/** A secondary action: an unfilled icon above a caption. */
export const ToolButton = memo(function ToolButton({
  icon,
  caption,
  isActive = false,
  activatesOnTouchDown = false,
  onActivate,
  ...props
}: ToolButtonProps): ReactElement {
  const tone = isActive ? 'accent' : 'secondary';
  const touchableProps = {
    'aria-label': caption,
    className: 'h-touch min-w-[52px] items-center justify-center gap-0.5',
    ...props,
  };
  const content = (
    <>
      <Icon name={icon} size={20} color={tone} />
      <Text variant="caption" tone={tone} allowFontScaling={false}>
        {caption}
      </Text>
    </>
  );
  return activatesOnTouchDown ? (
    <InstantTouchable {...touchableProps} onActivate={onActivate}>
      {content}
    </InstantTouchable>
  ) : (
    <Touchable {...touchableProps} onPress={onActivate}>
      {content}
    </Touchable>
  );
});
