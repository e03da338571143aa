import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useDocumentTitle } from './use-document-title';
import { usePortalLayout } from './use-portal-layout';

interface PortalPageProps {
  title: string;
  /** Required when `title` names a patient, because the browser's history stores this text. */
  documentTitle?: string;
  subtitle?: string;
  /** Shown before the title, such as an avatar. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** False when the content fills the window and scrolls by itself. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function PortalPage({
  title,
  documentTitle = title,
  subtitle,
  leading,
  actions,
  isScrollable = true,
  children,
}: PortalPageProps): ReactNode {
  const { pagePadding } = usePortalLayout();
  const titleRef = useRef<View>(null);
  useDocumentTitle(documentTitle);

  // After a navigation, the keyboard and screen readers continue from the new page's title.
  useEffect(() => titleRef.current?.focus(), []);

  const content = (
    <View
      className={isScrollable ? 'grow gap-4 py-6' : 'flex-1 gap-4 py-6'}
      style={{ paddingHorizontal: pagePadding }}>
      <View className="flex-row flex-wrap items-center gap-3">
        {leading}
        <View ref={titleRef} tabIndex={-1} className="shrink grow basis-52 outline-none">
          <Text variant="display" headingLevel={1}>
            {title}
          </Text>
          {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
        </View>
        {actions ? (
          <View className="max-w-full flex-row flex-wrap items-center gap-3">{actions}</View>
        ) : null}
      </View>
      {children}
    </View>
  );
  return isScrollable ? (
    <ScrollView contentContainerClassName="grow">{content}</ScrollView>
  ) : (
    content
  );
}
