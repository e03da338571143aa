import type { ReactNode } from 'react';
import { joinClassNames } from './class-names';
import { Text } from './Text';

interface SectionLabelProps {
  children: string;
  className?: string;
}

export function SectionLabel({ children, className }: SectionLabelProps): ReactNode {
  return (
    <Text
      variant="caption"
      tone="muted"
      headingLevel={2}
      className={joinClassNames('pt-1.5 uppercase tracking-[0.8px]', className)}>
      {children}
    </Text>
  );
}
