import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space, themedStyles } from '../../theme/index.ts';
import { LinkButton } from '../Button.tsx';
import { Banner } from './Banner.tsx';
import { type ToastMessage, useOverlays } from './overlayStore.ts';

const GLANCE_MS = 2500;
const READ_MS = 6000;

const dismiss = (): void => useOverlays.setState({ toast: undefined });

export function Toast({ message }: { message: ToastMessage }): ReactNode {
  const { text, tone = 'success', action } = message;
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    const timer = setTimeout(
      dismiss,
      message.action || message.tone === 'danger' ? READ_MS : GLANCE_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);

  const act = (): void => {
    dismiss();
    action?.onPress();
  };

  return (
    <KeyboardStickyView style={[styles.container, { bottom: Math.max(bottom, space.md) }]}>
      <View style={[styles.toast, !action && styles.untouchable]}>
        <Banner
          text={text}
          tone={tone}
          icon={tone === 'success' ? CircleCheck : undefined}
          action={action && <LinkButton text={action.text} onPress={act} />}
        />
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles(colors => ({
  container: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    // Clear of the tab bar, or of a screen's main button.
    marginBottom: size.tabBar + space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: size.sheet,
    borderRadius: radius.input,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  untouchable: { pointerEvents: 'none' },
}));
