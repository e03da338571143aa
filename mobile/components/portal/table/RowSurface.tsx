import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { joinClassNames } from '@/components/ui/class-names';

interface RowSurfaceProps {
  role: 'row' | 'listitem';
  href?: string;
  isUrgent?: boolean;
  className: string;
  children: ReactNode;
}

/** A pointer can press anywhere on the row. The keyboard uses the link in its first cell. */
export function RowSurface({
  role,
  href,
  isUrgent,
  className,
  children,
}: RowSurfaceProps): ReactNode {
  const surfaceClassName = joinClassNames(
    'border-l-4 border-t border-t-border pl-3 pr-4',
    isUrgent ? 'border-l-danger' : 'border-l-transparent',
    className
  );
  if (!href) {
    return (
      <View role={role} className={surfaceClassName}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role={role}
      tabIndex={-1}
      onPress={() => router.navigate(href)}
      className={joinClassNames(surfaceClassName, 'outline-none hover:bg-background')}>
      {children}
    </Pressable>
  );
}
