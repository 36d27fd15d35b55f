import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { OverlayScrollView } from './OverlayScrollView';
import { Text } from './Text';

const SLIDE_DISTANCE = 160;
const SLIDE_DURATION_MS = 220;
const MAX_WIDTH = 560;
const MAX_HEIGHT = 860;

interface SheetProps extends OverlayProps {
  /** Fills the screen's height and leaves scrolling to the children, such as a FlatList. */
  isFullHeight?: boolean;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
}

function SheetHeader({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <View className="h-1 w-10 self-center rounded-full bg-decoration" />
      <View className="flex-row items-center pl-4 pr-1.5">
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="my-1.5 flex-1"
        >
          {title}
        </Text>
        <IconButton
          testID="sheet-close"
          icon="close"
          color="secondary"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
    </>
  );
}

function SheetPanel({
  title,
  onClose,
  isFullHeight = false,
  footer,
  testID,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isLandscape, isTablet } = useLayout();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // On a phone in landscape, the keyboard leaves room for the content only.
  const isCompact = isKeyboardVisible && isLandscape && !isTablet;
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <Animated.View
      style={{
        width: '100%',
        maxWidth: MAX_WIDTH,
        maxHeight: MAX_HEIGHT,
        marginTop: insets.top + 16,
        flexShrink: 1,
        flexGrow: isFullHeight ? 1 : 0,
        transform: [{ translateY }],
      }}
    >
      <View
        testID={testID}
        className="shrink grow rounded-t-sheet bg-card pt-2"
        style={{ paddingBottom: isKeyboardVisible ? 0 : insets.bottom }}
      >
        {!isCompact && <SheetHeader title={title} onClose={onClose} />}
        {isFullHeight ? (
          <View className="flex-1 gap-3 px-4">{children}</View>
        ) : (
          <OverlayScrollView contentClassName="gap-3 px-4 pb-4">{children}</OverlayScrollView>
        )}
        {footer && !isCompact ? <View className="px-4 pb-4 pt-2">{footer}</View> : null}
      </View>
    </Animated.View>
  );
}

export function Sheet(props: SheetProps): ReactElement {
  return (
    <Overlay {...props} className="justify-end">
      <SheetPanel {...props} />
    </Overlay>
  );
}
