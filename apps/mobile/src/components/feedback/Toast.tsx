import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space, themedStyles } from '../../theme/index.ts';
import { LinkButton } from '../Button.tsx';
import { Banner } from './Banner.tsx';
import { dismissToast, type ToastMessage } from './overlayStore.ts';

const GLANCE_MS = 2500;
const READ_MS = 6000;

export function Toast({ message }: { message: ToastMessage }): ReactNode {
  const { text, tone = 'success', action } = message;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    const timer = setTimeout(
      dismissToast,
      message.action || message.tone === 'danger' ? READ_MS : GLANCE_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);

  const act = (): void => {
    dismissToast();
    action?.onPress();
  };

  return (
    <View style={[styles.place, { top: top + space.sm }]}>
      <View style={[styles.toast, !action && styles.untouchable]}>
        <Banner
          text={text}
          tone={tone}
          icon={tone === 'success' ? CircleCheck : undefined}
          action={action && <LinkButton text={action.text} onPress={act} />}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  // Clear of the header's corner buttons.
  place: {
    position: 'absolute',
    left: 64,
    right: 64,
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
