import { createContext, useContext, type ComponentType, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WIDE_LAYOUT_MIN_WIDTH } from '@/constants/theme';
import { joinClassNames } from './class-names';
import { CoverableWindow } from './CoverableWindow';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetHeader } from './SheetHeader';
import { SheetWindow, type SheetWindowProps } from './SheetWindow';

/** The default `headerAccessory`. The patient app provides Crisis help here for every sheet. */
export const SheetAccessoryContext = createContext<ReactNode>(null);

/** A modal would stay above the next screen, so a sheet hides while its own screen is not on top. */
export const IsScreenFocusedContext = createContext(true);

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The heading, and the accessible name of the dialog. */
  title: string;
  /** Omits the title and the close button, for content that brings its own. */
  isHeaderHidden?: boolean;
  headerAccessory?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, such as a FlatList. */
  isScrollable?: boolean;
  Window?: ComponentType<SheetWindowProps>;
  children?: ReactNode;
}

/**
 * A bottom sheet on narrow screens and a centred dialog on wide ones. iOS presents one modal per
 * parent, so a second step replaces the content of the open sheet.
 */
export function Sheet({ isOpen, Window = SheetWindow, ...panelProps }: SheetProps): ReactNode {
  const isScreenFocused = useContext(IsScreenFocusedContext);
  if (!isOpen || !isScreenFocused) return null;
  return (
    <CoverableWindow Window={Window} label={panelProps.title} onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </CoverableWindow>
  );
}

function SheetPanel({
  onClose,
  title,
  isHeaderHidden = false,
  headerAccessory,
  footer,
  isScrollable = true,
  children,
}: Omit<SheetProps, 'isOpen' | 'Window'>): ReactNode {
  const defaultAccessory = useContext(SheetAccessoryContext);
  const insets = useSafeAreaInsets();
  const isWide = useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
  return (
    <SheetBackdrop isCentered={isWide} onClose={onClose}>
      <View
        className={joinClassNames(
          'shrink bg-surface',
          isWide ? 'w-[540px] rounded-hero pt-4' : 'rounded-t-sheet'
        )}
        style={{ paddingBottom: isWide ? 16 : Math.max(insets.bottom, 12) }}>
        {!isWide && (
          <View className="mb-1.5 mt-3 h-[5px] w-10 self-center rounded-full bg-border" />
        )}
        {!isHeaderHidden && (
          <SheetHeader
            title={title}
            accessory={headerAccessory ?? defaultAccessory}
            onClose={onClose}
          />
        )}
        {isScrollable ? (
          <ScrollView
            className="grow-0"
            contentContainerClassName="gap-4 px-6 py-2"
            keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          <View className="shrink gap-4 px-6 py-2">{children}</View>
        )}
        {footer ? <View className="gap-2 px-6 pb-2 pt-3">{footer}</View> : null}
      </View>
    </SheetBackdrop>
  );
}
