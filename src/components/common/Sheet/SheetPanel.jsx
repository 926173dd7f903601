import {useEffect, useRef, useState} from 'react';
import {Animated, Easing, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../../constants/theme';
import useKeyboardLayout from '../../../hooks/useKeyboardLayout';
import IconButton from '../IconButton';
import ScrollContent from '../ScrollContent';
import Text from '../Text';
import styles from './style';

const ENTRY_OFFSET = 48;
const CLOSE_DRAG_DISTANCE = 80;

function animateToOrigin(offset) {
  Animated.timing(offset, {
    toValue: 0,
    duration: 200,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: false,
  }).start();
}

export default function SheetPanel({
  title,
  subtitle,
  footer,
  children,
  onClose,
}) {
  const insets = useSafeAreaInsets();
  const {isOpen: isKeyboardOpen, isCompact} = useKeyboardLayout();
  const bottomInset = isKeyboardOpen ? 0 : insets.bottom;
  const [offset] = useState(() => new Animated.Value(ENTRY_OFFSET));
  const dragStartY = useRef(0);
  useEffect(() => animateToOrigin(offset), [offset]);

  const getDragDistance = event =>
    Math.max(0, event.nativeEvent.pageY - dragStartY.current);

  function handleDragStart(event) {
    dragStartY.current = event.nativeEvent.pageY;
  }

  function handleDragEnd(event) {
    animateToOrigin(offset);
    if (getDragDistance(event) > CLOSE_DRAG_DISTANCE) {
      onClose();
    }
  }

  return (
    <View
      style={[
        styles.container,
        {
          paddingTop: insets.top + spacing.sm,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <Animated.View
        style={[
          styles.panel,
          isCompact && styles.compactPanel,
          {
            paddingBottom: bottomInset,
            transform: [{translateY: offset}],
          },
        ]}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderGrant={handleDragStart}
          onResponderMove={event => offset.setValue(getDragDistance(event))}
          onResponderRelease={handleDragEnd}
          onResponderTerminate={() => animateToOrigin(offset)}
          style={isCompact && styles.hidden}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" variant="title" numberOfLines={2}>
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="small" color="textSecondary" numberOfLines={3}>
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton
              icon="close"
              label="Close"
              color="textSecondary"
              onPress={onClose}
            />
          </View>
        </View>
        <ScrollContent style={isCompact ? styles.compactBody : styles.body}>
          {children}
        </ScrollContent>
        {footer && (
          <View style={[styles.footer, isCompact && styles.compactFooter]}>
            {footer}
          </View>
        )}
      </Animated.View>
    </View>
  );
}
