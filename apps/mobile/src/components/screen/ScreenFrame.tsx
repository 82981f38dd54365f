import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SessionContext } from '../../hooks/index.ts';
import { size, space, themedStyles, useIsWide } from '../../theme/index.ts';
import { OfflineBanner } from '../feedback/OfflineBanner.tsx';
import { type HeaderProps, ScreenHeader } from './ScreenHeader.tsx';

export interface FrameProps extends Partial<HeaderProps> {
  /** In place of, or below, the title. It does not scroll. */
  header?: ReactNode;
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

function useIsTab(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const hasTabBar = useIsTab() && !isWide;
  return Math.max(bottom, space.md) + (hasTabBar ? size.tabBar + space.md : 0);
}

/** For a scrolling body: the page's gutters, and room to scroll clear of the tab and home bars. */
export function useContentStyle(hasFooter: boolean): StyleProp<ViewStyle> {
  const clearance = useBottomClearance();
  return [
    useStyles().column,
    { flexGrow: 1, paddingBottom: space.md + (hasFooter ? 0 : clearance) },
  ];
}

/** A page whose body scrolls by itself. A screen that is not a tab gets a Back button. */
export function ScreenFrame({
  title,
  caption,
  actions,
  onBack,
  header,
  footer,
  children,
}: FrameProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const signedIn = useContext(SessionContext) !== undefined;
  const navigation = useContext(NavigationContext);
  const goBack = useIsTab() ? undefined : navigation?.goBack;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.column, styles.header]}>
        {signedIn && <OfflineBanner />}
        {!!title && (
          <ScreenHeader
            title={title}
            caption={caption}
            actions={actions}
            onBack={onBack ?? goBack}
          />
        )}
        {header}
      </View>
      {children}
      {!!footer && (
        <View style={[styles.column, styles.footer, { paddingBottom: clearance }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  header: { gap: space.md, paddingVertical: space.md },
  footer: { gap: space.sm, paddingTop: space.sm },
}));
