import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { joinClassNames } from '@/components/ui/class-names';

interface PortalLinkProps extends Omit<PressableProps, 'children'> {
  href: string;
  /** The accessible name, when the visible text is not enough. */
  label?: string;
  /** Uses a focus ring that is visible on the navy drawer. */
  isOnSidebar?: boolean;
  children: ReactNode;
}

/** An anchor element, so the browser can open it in a new tab. */
export function PortalLink({
  href,
  label,
  isOnSidebar = false,
  className,
  ...pressableProps
}: PortalLinkProps): ReactNode {
  return (
    <Link href={href} asChild>
      <Pressable
        aria-label={label}
        className={joinClassNames(
          'outline-2 outline-offset-2 focus-visible:outline active:opacity-70',
          isOnSidebar ? 'outline-brand-light' : 'outline-primary',
          className
        )}
        {...pressableProps}
      />
    </Link>
  );
}
