import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { PortalLink } from '../PortalLink';

interface CellContentProps {
  href?: string;
  children: ReactNode;
}

export function CellContent({ href, children }: CellContentProps): ReactNode {
  const isText = typeof children === 'string' || typeof children === 'number';
  const content = isText ? <Text>{children}</Text> : children;
  if (!href) return content;
  return (
    <PortalLink href={href} className="min-h-12 justify-center rounded-input">
      {content}
    </PortalLink>
  );
}
