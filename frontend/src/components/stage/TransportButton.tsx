import type { ReactElement } from 'react';

import { MAX_TRANSPORT_FONT_SCALE } from '../../constants/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';

interface TransportButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  isHighlighted?: boolean;
}

/** A button beside Play. The icon wraps to a second line when the label needs the width. */
export function TransportButton({
  label,
  leadingIcon,
  trailingIcon,
  isHighlighted = false,
  ...props
}: TransportButtonProps): ReactElement {
  const tone = isHighlighted ? 'screen' : 'primary';
  return (
    <Touchable
      aria-label={label}
      className={`h-transport flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-button px-1 ${isHighlighted ? 'bg-accent' : 'bg-raised'}`}
      {...props}
    >
      {leadingIcon && <Icon name={leadingIcon} size={18} color={tone} />}
      <Text
        variant="row"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TRANSPORT_FONT_SCALE}
        className="shrink uppercase tracking-[0.5px]"
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={tone} />}
    </Touchable>
  );
}
