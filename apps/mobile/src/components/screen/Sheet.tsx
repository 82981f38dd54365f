import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALE, radius, size, space, themedStyles, useIsWide } from '../../theme/index.ts';
import { IconButton } from '../Button.tsx';
import { Overlays } from '../feedback/Overlays.tsx';
import { confirmDiscard } from '../feedback/overlayStore.ts';
import { Column, Row } from '../Layout.tsx';
import { Text } from '../Text.tsx';
import { FormScrollView } from './FormScrollView.tsx';

interface SheetProps {
  title: string;
  caption?: string;
  onClose: () => void;
  /** Closing then asks before it discards. */
  isDirty?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function Sheet({
  title,
  caption,
  onClose,
  isDirty,
  footer,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const close = (): void => {
    if (isDirty) void confirmDiscard().then(discard => discard && onClose());
    else onClose();
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={close}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isWide && styles.centred, { paddingTop: top + space.xl }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={close}
        />
        <View
          style={[
            styles.sheet,
            isWide && styles.floating,
            { paddingBottom: Math.max(bottom, space.lg) },
          ]}
        >
          {!isWide && <View style={styles.handle} />}
          <Row style={styles.part}>
            <Column grow>
              <Text variant="subtitle" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE.large}>
                {title}
              </Text>
              {!!caption && (
                <Text
                  variant="secondary"
                  color="muted"
                  maxFontSizeMultiplier={MAX_FONT_SCALE.large}
                >
                  {caption}
                </Text>
              )}
            </Column>
            <IconButton icon={X} label="Close" onPress={close} />
          </Row>
          <FormScrollView contentContainerStyle={[styles.part, styles.body]}>
            {children}
          </FormScrollView>
          {!!footer && (
            <Column gap="sm" style={styles.part}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
      <Overlays />
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.sheet,
    paddingTop: space.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  floating: { borderRadius: radius.sheet, marginBottom: space.xl },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.hairline,
  },
  part: { paddingHorizontal: space.lg, paddingTop: space.sm },
  body: { gap: space.lg, paddingTop: space.md, paddingBottom: space.sm },
}));
